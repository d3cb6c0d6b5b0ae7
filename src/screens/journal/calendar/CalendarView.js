import { format } from 'date-fns/format';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { FloatingButton } from '../../../components/FloatingButton';
import { SpotIllustration } from '../../../components/illustrations/SpotIllustration';
import { LoadingState } from '../../../components/LoadStates';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { formatLongDay, formatMonth, parseDay } from '../../../domain/dates';
import { filterByPeriod, getMonth, shiftMonth } from '../../../domain/journalCalendar';
import { useToday } from '../../../hooks/useNow';
import { SPACING } from '../../../theme/layout';
import { EntryList } from '../list/EntryList';
import { LoadNotices } from '../list/LoadNotices';
import { MonthGrid } from './MonthGrid';
import { MonthSheet } from './MonthSheet';
import { MoodLegend } from './MoodLegend';
import { PeriodStepper } from './PeriodStepper';

function describeSelection({ month, day }, today) {
  if (day === null) {
    return {
      title: `All of ${formatMonth(month)}`,
      emptyText: 'No entries in this month. Pick a day to write about it.',
    };
  }
  if (day === today) {
    return {
      title: 'Today',
      emptyText: 'Nothing yet today. There’s a page here when you want it.',
    };
  }
  return {
    title: formatLongDay(day, today),
    emptyText: 'No entries on this day. You can still write about it.',
  };
}

/** A month of moods above the entries of the selected day, or of the month when none is. */
export function CalendarView({ journal, onWrite }) {
  const { entries, loadStatus } = journal;
  const today = useToday();
  const [selection, setSelection] = useState({ month: getMonth(today), day: today });
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const { month, day } = selection;
  const monthEntries = useMemo(() => filterByPeriod(entries, month), [entries, month]);
  const selectedEntries = useMemo(
    () => filterByPeriod(monthEntries, day ?? month),
    [monthEntries, day, month],
  );
  // Travel or a changed clock can leave an entry dated after today.
  const lastMonth = getMonth(entries[0].entryDate > today ? entries[0].entryDate : today);
  const pastDay = day !== null && day < today ? day : undefined;
  const { title, emptyText } = describeSelection(selection, today);

  function selectMonth(nextMonth) {
    setSelection({ month: nextMonth, day: nextMonth === getMonth(today) ? today : null });
  }

  const header = (
    <>
      <LoadNotices journal={journal} />
      <Card style={styles.calendar}>
        <PeriodStepper
          unit="month"
          label={formatMonth(month)}
          hasNext={month < lastMonth}
          onStep={(monthCount) => selectMonth(shiftMonth(month, monthCount))}
          onPressLabel={() => setIsMonthSheetOpen(true)}
        />
        <MonthGrid
          month={month}
          entries={monthEntries}
          today={today}
          selectedDay={day}
          onSelectDay={(nextDay) => setSelection({ month, day: nextDay })}
        />
        <MoodLegend />
      </Card>
      <SectionHeading title={title} />
    </>
  );

  const footer = (
    <>
      {loadStatus === 'loading' && <LoadingState label="Loading older entries" />}
      {loadStatus === 'complete' && selectedEntries.length === 0 && (
        <Card style={styles.emptyCard}>
          <SpotIllustration name="calendar" size={64} />
          <Text color="textSecondary" style={styles.emptyText}>
            {emptyText}
          </Text>
        </Card>
      )}
    </>
  );

  return (
    <>
      <EntryList entries={selectedEntries} header={header} footer={footer} />
      <FloatingButton
        label={pastDay ? `Write for ${format(parseDay(pastDay), 'd MMM')}` : 'New entry'}
        icon={PenLine}
        onPress={() => onWrite(pastDay)}
      />
      {isMonthSheetOpen && (
        <MonthSheet
          entries={entries}
          selectedMonth={month}
          currentMonth={getMonth(today)}
          lastMonth={lastMonth}
          onSelect={selectMonth}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: 6, paddingTop: 6, paddingBottom: 14 },
  emptyCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    marginTop: SPACING.gap,
  },
  emptyText: { flex: 1 },
});
