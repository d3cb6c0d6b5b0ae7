import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowCard } from '../../components/RowCard';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatting';
import { TOPIC_LABELS } from '../../domain/topics';
import { ROUTES } from '../../navigation/routes';

/** The part above the results. A query about suicide or self-harm never gets the no-match state. */
export function SearchSummary({ isCrisis, topic, resultCount, onClearTopic }) {
  const navigation = useNavigation();
  if (isCrisis) {
    return (
      <RowCard
        icon={LifeBuoy}
        accent="orange"
        title="Crisis Help"
        caption="You don’t have to handle this alone. Talk to someone now."
        onPress={() => navigation.navigate(ROUTES.crisisHelp)}
      />
    );
  }
  if (resultCount > 0) {
    return (
      <Text aria-live="polite" variant="captionStrong" color="textSecondary">
        {formatCount(resultCount, 'result')}
      </Text>
    );
  }
  return (
    <EmptyState
      isCompact
      illustration="search"
      title={topic ? `Nothing found in ${TOPIC_LABELS[topic]}` : 'Nothing found'}
      message="Try one word, like “sleep” or “exam”."
    >
      {topic && <Button label="Search all topics" variant="secondary" onPress={onClearTopic} />}
    </EmptyState>
  );
}
