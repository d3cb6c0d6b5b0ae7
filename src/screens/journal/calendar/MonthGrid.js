import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { formatWeekday } from '../../../domain/dates';
import { getMonthWeeks, summarizeDays } from '../../../domain/journalCalendar';
import { useServices } from '../../../hooks/useServices';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';
import { DayCell } from './DayCell';

/** `entries` are those of `month`. */
export function MonthGrid({ month, entries, today, selectedDay, onSelectDay }) {
  const { locale } = useServices();
  const summariesByDay = useMemo(() => summarizeDays(entries), [entries]);
  const weeks = getMonthWeeks(month, locale.getFirstWeekday());
  const firstFullWeek = weeks.find((week) => !week.includes(null));
  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {firstFullWeek.map((day) => (
          <Text
            key={day}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.column}
          >
            {formatWeekday(day)[0]}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {day && (
                <DayCell
                  day={day}
                  summary={summariesByDay.get(day)}
                  today={today}
                  isSelected={day === selectedDay}
                  onPress={() => onSelectDay(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { marginTop: 2, marginBottom: 6 },
  column: { flex: 1 },
});
