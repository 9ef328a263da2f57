import type { ReactElement } from 'react';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { useThemeName, YStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';
import { fontFamilies, size, textStyles } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MONDAY = 1;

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

export function MonthCalendar({ getDayMark, onSelectDate, ...calendarProps }: MonthCalendarProps): ReactElement {
  const palette = usePalette();
  const themeName = useThemeName();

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
      // The calendar reads its theme once.
      key={themeName}
      firstDay={MONDAY}
      hideExtraDays
      enableSwipeMonths
      dayComponent={renderDay}
      renderArrow={(direction) => <Icon name={`chevron-${direction}`} color="accent" size={24} />}
      style={{ paddingLeft: 0, paddingRight: 0 }}
      theme={{
        calendarBackground: 'transparent',
        monthTextColor: palette.text,
        textMonthFontFamily: fontFamilies.heading,
        textMonthFontSize: textStyles.heading.fontSize,
        textSectionTitleColor: palette['text-secondary'],
        textDayHeaderFontFamily: fontFamilies.body,
        textDayHeaderFontSize: textStyles.small.fontSize,
        weekVerticalMargin: 0,
      }}
      {...calendarProps}
    />
  );
}
