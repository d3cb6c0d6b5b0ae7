import PenLine from 'lucide-react-native/icons/pen-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/LoadStates';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { hasActiveFilters, NO_FILTERS } from '../../../domain/entrySearch';
import { formatCount } from '../../../domain/formatting';
import { SPACING } from '../../../theme/layout';
import { BackupSuggestion } from '../BackupSuggestion';
import { ActiveFilters } from './ActiveFilters';
import { EntryList } from './EntryList';
import { FilterSheet } from './FilterSheet';
import { LoadNotices } from './LoadNotices';
import { useEntrySearch } from './useEntrySearch';

function NoMatchState({ hasFilters, onClearFilters }) {
  return (
    <View style={styles.noMatch}>
      <EmptyState
        isCompact
        illustration="search"
        title="No entries match"
        message={hasFilters ? 'Try it with fewer filters.' : 'Try fewer words, or different ones.'}
      >
        {hasFilters && (
          <Button label="Clear filters" variant="secondary" isCompact onPress={onClearFilters} />
        )}
      </EmptyState>
    </View>
  );
}

/** The list of entries with its search field and filters. */
export function EntriesView({ journal, onWrite }) {
  const { entries, loadStatus } = journal;
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { terms, results, isScanning } = useEntrySearch(entries, query, filters);
  const hasFilters = hasActiveFilters(filters);
  const isSearching = terms.length > 0 || hasFilters;
  const isPending = isScanning || loadStatus === 'loading';
  const isFinal = !isScanning && loadStatus === 'complete';
  const hasNoMatch = isFinal && results.length === 0;

  const header = (
    <>
      <SearchField
        label="Search your entries"
        value={query}
        onChangeText={setQuery}
        trailing={
          <IconButton
            icon={SlidersHorizontal}
            label="Filters"
            color={hasFilters ? 'blue' : undefined}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        }
      />
      {hasFilters && <ActiveFilters filters={filters} onChange={setFilters} />}
      <LoadNotices journal={journal} />
      {!isSearching && <BackupSuggestion entryCount={entries.length} />}
      {isSearching && results.length > 0 && (
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {`${formatCount(results.length, 'entry', 'entries')} found${isFinal ? '' : ' so far'}`}
        </Text>
      )}
    </>
  );

  return (
    <>
      <EntryList
        entries={results}
        terms={terms}
        hasMonthHeadings
        header={header}
        footer={
          <>
            {isPending && (
              <LoadingState label={isSearching ? 'Searching' : 'Loading older entries'} />
            )}
            {hasNoMatch && (
              <NoMatchState hasFilters={hasFilters} onClearFilters={() => setFilters(NO_FILTERS)} />
            )}
          </>
        }
      />
      {!hasNoMatch && <FloatingButton label="New entry" icon={PenLine} onPress={() => onWrite()} />}
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noMatch: { paddingTop: SPACING.card },
});
