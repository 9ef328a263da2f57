import { randomUUID } from 'expo-crypto';

import type { ChatMessageData, Race } from '../api/schema.generated';
import { compareStrings } from '../lib/dates/calendarDate';
import { chatMessageSchema } from '../storage/recordSchemas';
import { deriveList } from './core/derivedStore';
import { createSyncedCollection, ensureLaterThan } from './core/syncedCollection';
import { cacheMissingRaces } from './raceStore';

export const chatMessageCollection = createSyncedCollection('chatMessage', chatMessageSchema);

/** Oldest first. */
export const chatMessageListStore = deriveList([chatMessageCollection.records], (messages) =>
  [...messages].sort((first, second) => compareStrings(first.at, second.at)),
);

/** Appends a message and returns its id. `races` are those that its card names; they are cached for offline use. */
export function addChatMessage(message: Omit<ChatMessageData, 'at' | 'confirmed'>, races: Race[] = []): string {
  const id = randomUUID();
  const at = ensureLaterThan(new Date().toISOString(), chatMessageListStore.getState().at(-1)?.at);
  cacheMissingRaces(races);
  chatMessageCollection.saveRecord(id, { ...message, at });
  return id;
}

/** Changes an open card, for example to the candidate that the athlete picked. A settled card is left as it is. */
export function updateChatCard(
  messageId: string,
  changes: Pick<ChatMessageData, 'proposedAction' | 'candidateRaceIds' | 'confirmed'>,
): void {
  const message = chatMessageCollection.getState().get(messageId);
  if (message === undefined || message.confirmed !== undefined) return;
  chatMessageCollection.saveRecord(messageId, { ...message, ...changes });
}

export function reopenChatCard(messageId: string): void {
  const message = chatMessageCollection.getState().get(messageId);
  if (message !== undefined) chatMessageCollection.saveRecord(messageId, { ...message, confirmed: undefined });
}
