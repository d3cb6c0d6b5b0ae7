import { useStore } from 'zustand';

import { Screen } from '../../components/Screen';
import { findTool } from '../../domain/tools';
import { useStores } from '../../hooks/useStores';
import { ToolDetail } from './ToolDetail';

export function ToolDetailScreen({ route }) {
  const { customTools } = useStores();
  // A custom tool is opened from a list, which has already loaded its record.
  const tool = useStore(customTools, (state) => findTool(route.params.toolId, state.recordsById));
  // A deleted custom tool has no record while this screen closes.
  return tool ? <ToolDetail key={tool.id} tool={tool} /> : <Screen />;
}
