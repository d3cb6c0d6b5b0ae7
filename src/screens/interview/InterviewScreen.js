import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LoadErrorState, LoadingState, UnreadableNotice } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { useBodyStyle } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { INTERVIEW_QUESTIONS } from '../../data/content';
import { sortNewestFirst } from '../../domain/records';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { ResultRow } from './ResultRow';

function StartCard({ onStart }) {
  return (
    <Card>
      <EmptyState
        illustration="interview"
        title="Find your starting point"
        message={`${INTERVIEW_QUESTIONS.length} quick questions about how things have been. There are no wrong answers, and yours stay on this phone.`}
      />
      <Button label="Start" onPress={onStart} />
    </Card>
  );
}

function HistoryStatus({ status, isEmpty, onRetry }) {
  if (status === 'loading') return <LoadingState label="Loading your results" />;
  if (status === 'error') {
    return <LoadErrorState title="Your results couldn’t be loaded" onRetry={onRetry} />;
  }
  if (!isEmpty) return null;
  return (
    <Card>
      <Text color="textSecondary" align="center">
        Results you save will be kept here.
      </Text>
    </Card>
  );
}

export function InterviewScreen({ navigation }) {
  const { interviewResults } = useStores();
  const { status, recordsById, corruptCount, newerFormatCount } = useStore(interviewResults);
  const bodyStyle = useBodyStyle();
  const today = useToday();
  const results = sortNewestFirst(recordsById);
  const isEmpty = results.length + corruptCount + newerFormatCount === 0;

  useEffect(() => {
    interviewResults.loadAll();
  }, [interviewResults]);

  return (
    <Screen title="Self-Interview">
      <FlatList
        data={results}
        contentContainerStyle={bodyStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <StartCard onStart={() => navigation.navigate(ROUTES.interviewQuestions)} />
            <SectionHeading title="Past results" />
            <UnreadableNotice
              corruptCount={corruptCount}
              newerFormatCount={newerFormatCount}
              singular="result"
            />
            <HistoryStatus status={status} isEmpty={isEmpty} onRetry={interviewResults.loadAll} />
          </View>
        }
        renderItem={({ item }) => (
          <ResultRow
            result={item}
            today={today}
            onPress={() => navigation.navigate(ROUTES.interviewResult, { resultId: item.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
