import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { describeToolUses } from '../../domain/tools';
import { useLoadedStore } from '../../hooks/useLoadedStore';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';

/** Says how often the tool `toolId` was used. */
export function ToolUsage({ toolId }) {
  const { toolUses } = useStores();
  const { status, events } = useLoadedStore(toolUses);
  const today = useToday();

  if (status === 'error') return <LinkButton label="Reload history" onPress={toolUses.load} />;
  const uses = events.filter((event) => event.toolId === toolId);
  return (
    <View style={styles.row}>
      <Icon icon={CalendarCheck} size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {status === 'ready' ? describeToolUses(uses, today) : 'Loading history…'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  text: { flex: 1 },
});
