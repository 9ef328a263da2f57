import type { ReactElement } from 'react';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { XStack, YStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';
import { size } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MONDAY = 1;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export interface DayMark {
  background: ColorRole;
  foreground: ColorRole;
  /** Added to the day's name for screen readers, such as "taper" or "selected". */
  description: string;
}

interface MonthCalendarProps extends Pick<CalendarProps, 'initialDate' | 'minDate' | 'maxDate' | 'onMonthChange'> {
  getDayMark: (date: string) => DayMark | undefined;
  /** Without it the days cannot be pressed. */
  onSelectDate?: (date: string) => void;
}

interface MonthHeaderProps {
  month: { toString: (pattern: string) => string };
  addMonth: (monthCount: number) => void;
}

/** Replaces the library's header, whose arrows have no role or label. */
function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  return (
    <YStack paddingBottom="xs">
      <XStack alignItems="center" justifyContent="space-between">
        <IconButton icon="chevron-left" label="Previous month" color="accent" onPress={() => addMonth(-1)} />
        <Text variant="heading" aria-live="polite">
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-right" label="Next month" color="accent" onPress={() => addMonth(1)} />
      </XStack>
      <XStack aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="small" color="text-secondary" flex={1} textAlign="center">
            {name}
          </Text>
        ))}
      </XStack>
    </YStack>
  );
}

export function MonthCalendar({ getDayMark, onSelectDate, ...calendarProps }: MonthCalendarProps): ReactElement {
  const renderDay: CalendarProps['dayComponent'] = ({ date, state, accessibilityLabel }) => {
    if (!date) return null;
    const mark = getDayMark(date.dateString);
    const label = [accessibilityLabel?.trim(), mark?.description].filter(Boolean).join(', ');
    const cell = (
      <YStack
        height={size.touch - 4}
        alignItems="center"
        justifyContent="center"
        borderRadius="sm"
        borderWidth={1}
        borderColor={state === 'today' ? 'input-border' : 'transparent'}
        backgroundColor={mark?.background}
      >
        <Text variant={mark ? 'captionStrong' : 'caption'} color={mark?.foreground}>
          {date.day}
        </Text>
      </YStack>
    );
    if (!onSelectDate) {
      return (
        <YStack accessible role="img" aria-label={label} alignSelf="stretch" padding="xxs">
          {cell}
        </YStack>
      );
    }
    return (
      <Touchable
        aria-label={label}
        disabled={state === 'disabled'}
        onPress={() => onSelectDate(date.dateString)}
        style={{ alignSelf: 'stretch', minWidth: 0, padding: 2 }}
      >
        {cell}
      </Touchable>
    );
  };

  return (
    <Calendar
      firstDay={MONDAY}
      hideExtraDays
      dayComponent={renderDay}
      customHeader={MonthHeader}
      style={{ paddingLeft: 0, paddingRight: 0 }}
      theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
      {...calendarProps}
    />
  );
}
