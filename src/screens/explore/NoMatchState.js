import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TOPIC_LABELS } from '../../domain/topics';

export function NoMatchState({ topic, onClearTopic }) {
  return (
    <EmptyState
      isCompact
      illustration="search"
      title={topic ? `Nothing found in ${TOPIC_LABELS[topic]}` : 'Nothing found'}
      message="Try one simple word, like “sleep”, “exam” or “friend”."
    >
      {topic && <Button label="Search all topics" variant="secondary" onPress={onClearTopic} />}
    </EmptyState>
  );
}
