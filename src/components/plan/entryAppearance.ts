import type { ScheduleEntryKind } from '../../lib/plan/seasonSchedule';
import type { ColorRole, Tone } from '../../theme/palettes';
import type { IconName } from '../ui/Icon';

export const ENTRY_APPEARANCE: Record<ScheduleEntryKind, { icon: IconName; tone: Tone; color: ColorRole }> = {
  build: { icon: 'trending-up', tone: 'accent', color: 'accent' },
  taper: { icon: 'trending-down', tone: 'warning', color: 'warning' },
  recovery: { icon: 'battery-charging', tone: 'success', color: 'success' },
  peak: { icon: 'flag', tone: 'accent', color: 'text' },
  focus: { icon: 'flag', tone: 'accent', color: 'text' },
  unplanned: { icon: 'activity', tone: 'neutral', color: 'input-border' },
};
