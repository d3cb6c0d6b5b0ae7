import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { LoadErrorState, LoadingState } from '../../../components/LoadStates';
import { ScrollBody } from '../../../components/ScrollBody';
import { computeInsights, INSIGHT_RANGES } from '../../../domain/journalInsights';
import { useToday } from '../../../hooks/useNow';
import { LoadNotices } from '../list/LoadNotices';
import { MoodCard } from './MoodCard';
import { TopicsCard } from './TopicsCard';
import { WritingTotals } from './WritingTotals';

function RangeInsights({ entries, range, onWrite }) {
  const today = useToday();
  const insights = useMemo(() => computeInsights(entries, range, today), [entries, range, today]);
  if (insights.entries.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="insights"
        title="A quiet stretch"
        message="There are no entries from this time, and that’s fine. Your journal is here whenever you want it."
      >
        <Button label="Pick a prompt" onPress={() => onWrite()} />
      </EmptyState>
    );
  }
  return (
    <>
      <MoodCard insights={insights} unit={range.unit} />
      <WritingTotals entries={insights.entries} dayCount={insights.dayCount} />
      {insights.topics.length > 0 && <TopicsCard topics={insights.topics} />}
    </>
  );
}

/** Shows figures only once the whole journal has loaded, since partial ones would be wrong. */
export function InsightsView({ journal, onWrite }) {
  const { entries, loadStatus, retryLoad } = journal;
  const [selectedRange, setSelectedRange] = useState(INSIGHT_RANGES.month);
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      {loadStatus === 'loading' && <LoadingState label="Loading your entries" />}
      {loadStatus === 'failed' && (
        <LoadErrorState title="Some of your entries couldn’t be loaded" onRetry={retryLoad} />
      )}
      {loadStatus === 'complete' && (
        <>
          <View role="radiogroup" aria-label="Time range" style={styles.ranges}>
            {Object.values(INSIGHT_RANGES).map((range) => (
              <Chip
                key={range.label}
                label={range.label}
                isSelected={range === selectedRange}
                onPress={() => setSelectedRange(range)}
              />
            ))}
          </View>
          <LoadNotices journal={journal} />
          <RangeInsights entries={entries} range={selectedRange} onWrite={onWrite} />
        </>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
  ranges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
