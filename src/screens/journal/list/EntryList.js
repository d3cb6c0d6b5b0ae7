import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { useBodyStyle } from '../../../components/ScrollBody';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatMonth } from '../../../domain/dates';
import { getMonth } from '../../../domain/journalCalendar';
import { SPACING } from '../../../theme/layout';
import { EntryRow } from './EntryRow';
import { EntryRowMenu } from './EntryRowMenu';
import { useEntryActions } from './useEntryActions';

const NO_TERMS = [];

function isFirstOfMonth(entries, index) {
  return (
    index === 0 || getMonth(entries[index].entryDate) !== getMonth(entries[index - 1].entryDate)
  );
}

/** A virtualized list of the sorted `entries` with the search `terms` marked. */
export function EntryList({ entries, terms = NO_TERMS, hasMonthHeadings = false, header, footer }) {
  const bodyStyle = useBodyStyle({ extraBottomPadding: FLOATING_BUTTON_CLEARANCE });
  const { actions, menuEntry } = useEntryActions();

  // The gaps are padding inside the cells: the list does not count `gap` in its offsets.
  const renderEntry = useCallback(
    ({ item: entry, index }) => (
      <View style={styles.cell}>
        {hasMonthHeadings && isFirstOfMonth(entries, index) && (
          <SectionHeading title={formatMonth(entry.entryDate)} />
        )}
        <EntryRow entry={entry} terms={terms} actions={actions} />
      </View>
    ),
    [entries, terms, hasMonthHeadings, actions],
  );

  return (
    <>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={7}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={<View>{footer}</View>}
        contentContainerStyle={[bodyStyle, styles.content]}
      />
      {menuEntry && <EntryRowMenu entry={menuEntry} actions={actions} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 4 },
  header: { gap: SPACING.gap },
  cell: { gap: 10, paddingTop: SPACING.gap },
});
