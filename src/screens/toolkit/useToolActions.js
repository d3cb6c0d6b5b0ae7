import Trash from 'lucide-react-native/icons/trash';

import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import {
  addToBackpack,
  addToToolkit,
  isBackpackFull,
  removeFromBackpack,
  removeFromToolkit,
  undoRemoval,
} from '../../domain/toolkit';
import { findTool, isCustomTool } from '../../domain/tools';
import { useStores } from '../../hooks/useStores';

const DELETE_CONFIRMATION = {
  icon: Trash,
  title: 'Delete this tool?',
  message: 'It will be removed from this phone and from your Backpack.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Returns the actions that add a tool to, or remove it from, the Backpack and My toolkit. */
export function useToolActions() {
  const { toolkit, customTools } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();

  // An id without a readable record is not listed, so the user could not free its slot.
  async function removeUnresolvedBackpackId() {
    await customTools.loadAll();
    const { hasMore, recordsById } = customTools.getState();
    if (hasMore) return;
    const unresolvedId = toolkit.getValue().backpackIds.find((id) => !findTool(id, recordsById));
    if (unresolvedId) toolkit.update((value) => removeFromBackpack(value, unresolvedId));
  }

  async function addBackpackTool(tool) {
    await toolkit.load();
    if (isBackpackFull(toolkit.getValue())) await removeUnresolvedBackpackId();
    toolkit.update((value) => addToBackpack(value, tool.id));
    const isAdded = toolkit.getValue().backpackIds.includes(tool.id);
    showToast({
      message: isAdded ? 'Added to your Backpack' : 'Backpack is full — remove one first.',
    });
  }

  function addToolkitTool(tool) {
    toolkit.update((value) => addToToolkit(value, tool.id));
    showToast({ message: 'Added to My toolkit' });
  }

  function removeWithUndo(tool, { removeId, message, onUndo }) {
    const previousValue = toolkit.getValue();
    toolkit.update((value) => removeId(value, tool.id));
    showToast({
      message,
      actionLabel: 'Undo',
      onAction() {
        onUndo?.();
        toolkit.update((value) => undoRemoval(value, previousValue, tool.id));
      },
    });
  }

  function removeBackpackTool(tool) {
    removeWithUndo(tool, { removeId: removeFromBackpack, message: 'Removed from your Backpack' });
  }

  /** Deletes a custom tool after confirmation. Resolves to false when the user cancels. */
  async function deleteCustomTool(tool) {
    if (!(await confirm(DELETE_CONFIRMATION))) return false;
    customTools.remove(tool.id);
    removeWithUndo(tool, {
      removeId: removeFromToolkit,
      message: 'Tool deleted',
      onUndo: () => customTools.save(tool),
    });
    return true;
  }

  /** A custom tool exists only in My toolkit, so removing it deletes it. */
  async function removeToolkitTool(tool) {
    if (isCustomTool(tool)) await deleteCustomTool(tool);
    else removeWithUndo(tool, { removeId: removeFromToolkit, message: 'Removed from My toolkit' });
  }

  return {
    addBackpackTool,
    addToolkitTool,
    removeBackpackTool,
    removeToolkitTool,
    deleteCustomTool,
  };
}
