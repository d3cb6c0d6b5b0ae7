import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { UnreadableNotice } from '../../components/LoadStates';
import { reorderToolkit } from '../../domain/toolkit';
import { useToolkitTools } from '../../hooks/useSavedTools';
import { useStores } from '../../hooks/useStores';
import { BackpackLink } from './BackpackLink';
import { SortableToolList } from './SortableToolList';
import { useToolActions } from './useToolActions';

export function MyToolkit({ onBrowse, onAddCustomTool }) {
  const { toolkit } = useStores();
  const { removeToolkitTool } = useToolActions();
  const list = useToolkitTools();
  const hasTools = list.tools.length > 0;

  const header = (
    <>
      {hasTools && <BackpackLink />}
      <UnreadableNotice {...list.unreadableCounts} singular="custom tool" />
    </>
  );
  const emptyState = (
    <EmptyState
      illustration="toolkit"
      title="Build your own toolkit"
      message="Tap ♡ on tools that help, or write down something that already works for you."
    >
      <Button label="Browse tools" onPress={onBrowse} />
      <Button label="Add a custom tool" variant="text" onPress={onAddCustomTool} />
    </EmptyState>
  );

  return (
    <>
      <SortableToolList
        list={list}
        header={header}
        emptyState={emptyState}
        extraBottomPadding={hasTools ? FLOATING_BUTTON_CLEARANCE : 0}
        onReorder={(ids) => toolkit.update((value) => reorderToolkit(value, ids))}
        onRemove={removeToolkitTool}
      />
      {hasTools && (
        <FloatingButton icon={Plus} label="Add a custom tool" onPress={onAddCustomTool} />
      )}
    </>
  );
}
