import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../components/Icon';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { describeToolUses } from '../../domain/tools';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';

/** Says how often the tool `toolId` was used. */
export function ToolUsage({ toolId }) {
  const { toolUses } = useStores();
  const { status, events } = useStore(toolUses);
  const today = useToday();

  useEffect(() => void toolUses.load(), [toolUses]);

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
