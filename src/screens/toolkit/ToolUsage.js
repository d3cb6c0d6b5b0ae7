import { useEffect } from 'react';
import { useStore } from 'zustand';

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
    <Text variant="caption" color="textSecondary">
      {status === 'ready' ? describeToolUses(uses, today) : 'Loading history…'}
    </Text>
  );
}
