import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { describeToolUses } from '../../domain/tools';
import { useLoadedStore } from '../../hooks/useLoadedStore';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';

const STATUS_LABELS = { loading: 'Loading history…', error: 'History couldn’t be loaded.' };

/** Says how often the tool `toolId` was used. */
export function ToolUsage({ toolId }) {
  const { toolUses } = useStores();
  const { status, events } = useLoadedStore(toolUses);
  const today = useToday();

  const uses = events.filter((event) => event.toolId === toolId);
  return (
    <View style={styles.row}>
      <Icon icon={CalendarCheck} size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {status === 'ready' ? describeToolUses(uses, today) : STATUS_LABELS[status]}
      </Text>
      {status === 'error' && <LinkButton label="Retry" onPress={toolUses.load} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  text: { flex: 1 },
});
