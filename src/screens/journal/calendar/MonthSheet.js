import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '../../../components/LinkButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatMonth, parseDay } from '../../../domain/dates';
import { formatCount } from '../../../domain/formatting';
import { filterByPeriod, shiftMonth } from '../../../domain/journalCalendar';
import { SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';
import { PeriodStepper } from './PeriodStepper';

const MONTHS_PER_YEAR = 12;

function MonthTile({ month, entryCount, isSelected, ...props }) {
  const { colors } = useTheme();
  const caption = entryCount > 0 ? formatCount(entryCount, 'entry', 'entries') : null;
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={caption ? `${formatMonth(month)}, ${caption}` : formatMonth(month)}
      style={[styles.tile, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      {...props}
    >
      <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} {...textProps}>
        {format(parseDay(month), 'MMM')}
      </Text>
      {caption && (
        <Text variant="tileCaption" color={isSelected ? 'onPrimary' : 'blue'} {...textProps}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

/** Chooses any month up to `lastMonth`, a year at a time. */
export function MonthSheet({ entries, selectedMonth, currentMonth, lastMonth, onSelect, onClose }) {
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  const yearEntries = useMemo(() => filterByPeriod(entries, String(year)), [entries, year]);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    shiftMonth(`${year}-01`, index),
  );

  function selectMonth(month) {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet
      title="Go to a month"
      action={<LinkButton label="Today" onPress={() => selectMonth(currentMonth)} />}
      onClose={onClose}
    >
      <PeriodStepper
        unit="year"
        label={String(year)}
        hasNext={`${year + 1}-01` <= lastMonth}
        onStep={(yearCount) => setYear(year + yearCount)}
      />
      <View role="radiogroup" aria-label="Month" style={styles.grid}>
        {months.map((month) => (
          <MonthTile
            key={month}
            month={month}
            entryCount={filterByPeriod(yearEntries, month).length}
            isSelected={month === selectedMonth}
            disabled={month > lastMonth}
            onPress={() => selectMonth(month)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    minHeight: 62,
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'center',
    gap: 1,
    padding: 4,
    borderRadius: SPACING.card,
  },
});
