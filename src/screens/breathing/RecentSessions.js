import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { MoodFace } from '../../components/illustrations/MoodFace';
import { LoadErrorState, LoadingState } from '../../components/LoadStates';
import { GroupRow, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { getContentItem } from '../../data/content';
import { formatSessionTime } from '../../domain/breathing';
import { formatDay, formatLongDay } from '../../domain/dates';
import { getMoodLabel } from '../../domain/moods';
import { useLoadedStore } from '../../hooks/useLoadedStore';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';

const RECENT_SESSION_COUNT = 10;

function SessionRow({ session: { patternId, at, durationSec, feeling }, today }) {
  const day = formatDay(at);
  const dayLabel = day === today ? 'Today' : formatLongDay(day, today);
  return (
    <GroupRow
      accessible
      icon={Wind}
      accent="teal"
      label={getContentItem(patternId)?.title ?? 'Breathing'}
      caption={`${formatSessionTime(durationSec)} · ${dayLabel}`}
      trailing={
        feeling && (
          <View style={styles.feeling}>
            <MoodFace mood={feeling} size={26} />
            <Text variant="caption" color="textSecondary">
              {getMoodLabel(feeling)}
            </Text>
          </View>
        )
      }
    />
  );
}

export function RecentSessions() {
  const { breathingSessions } = useStores();
  const { status, events } = useLoadedStore(breathingSessions);
  const today = useToday();

  if (status === 'loading') return <LoadingState label="Loading your sessions" />;
  if (status === 'error') {
    return (
      <LoadErrorState title="Your sessions couldn’t be loaded" onRetry={breathingSessions.load} />
    );
  }
  if (events.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="breathing"
        title="No sessions yet"
        message="Pick a rhythm and tap Start. Even one round counts."
      />
    );
  }
  return (
    <RowGroup>
      {events.slice(0, RECENT_SESSION_COUNT).map((session) => (
        <SessionRow key={session.id} session={session} today={today} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  feeling: { minWidth: 40, alignItems: 'center' },
});
