import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { UnreadableNotice } from '../../components/LoadStates';
import { reorderToolkit } from '../../domain/toolkit';
import { useToolkitTools } from '../../hooks/useSavedTools';
import { useStores } from '../../hooks/useStores';
import { BackpackLink } from './BackpackLink';
import { SortableToolList } from './SortableToolList';
import { useToolActions } from './useToolActions';

export function MyToolkit({ onBrowse }) {
  const { toolkit } = useStores();
  const { removeToolkitTool } = useToolActions();
  const list = useToolkitTools();

  const header = (
    <>
      {list.tools.length > 0 && <BackpackLink />}
      <UnreadableNotice {...list.unreadableCounts} singular="custom tool" />
    </>
  );
  const emptyState = (
    <EmptyState
      illustration="toolkit"
      title="Build your own toolkit"
      message="Tap ♡ on tools that help, or write down something that already works for you."
    >
      <Button label="Browse tools" variant="secondary" onPress={onBrowse} />
    </EmptyState>
  );

  return (
    <SortableToolList
      list={list}
      header={header}
      emptyState={emptyState}
      extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
      onReorder={(ids) => toolkit.update((value) => reorderToolkit(value, ids))}
      onRemove={removeToolkitTool}
    />
  );
}
