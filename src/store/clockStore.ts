import { createStore } from 'zustand/vanilla';

import { toCalendarDate } from '../lib/dates/calendarDate';
import { deriveStore } from './core/derivedStore';

/** The time of the last `updateClock` call, in epoch milliseconds. */
export const clockStore = createStore<number>(() => Date.now());

export const todayStore = deriveStore([clockStore], (nowMs) => toCalendarDate(new Date(nowMs)));

export function updateClock(): void {
  clockStore.setState(Date.now(), true);
}
