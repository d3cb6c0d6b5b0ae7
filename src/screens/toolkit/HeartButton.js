import Heart from 'lucide-react-native/icons/heart';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { useStores } from '../../hooks/useStores';
import { useToolActions } from './useToolActions';

/** Adds `tool` to the Backpack or removes it. `variant` is 'plain' or 'header'. */
export function HeartButton({ tool, variant = 'plain' }) {
  const { toolkit } = useStores();
  const { addBackpackTool, removeBackpackTool } = useToolActions();
  const isInBackpack = useStore(toolkit, ({ value }) => value.backpackIds.includes(tool.id));
  const filledColor = variant === 'header' ? 'onHeader' : 'pink';
  const color = isInBackpack ? filledColor : undefined;
  return (
    <IconButton
      icon={Heart}
      label={isInBackpack ? `Remove ${tool.title} from Backpack` : `Add ${tool.title} to Backpack`}
      variant={variant}
      color={color}
      fill={color}
      onPress={() => (isInBackpack ? removeBackpackTool(tool) : addBackpackTool(tool))}
    />
  );
}
