import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import ImageDown from 'lucide-react-native/icons/image-down';
import Trash from 'lucide-react-native/icons/trash';

import { MenuButton } from '../../../components/MenuButton';
import { hasInk } from '../../../domain/sketch';
import { useGoBack } from '../../../hooks/useGoBack';
import { useDeleteSketch } from '../useDeleteSketch';

/** `draft` is the result of `useSketchDraft`. */
export function CanvasMenu({ draft, isExporting, onExport }) {
  const goBack = useGoBack();
  const { confirmDeletion, deleteSketch } = useDeleteSketch();

  async function deleteDraft() {
    if (!(await confirmDeletion())) return;
    draft.cancelSave();
    if (await deleteSketch(draft.id)) goBack();
    else draft.scheduleSave();
  }

  const items = [
    {
      icon: ImageDown,
      label: 'Save to Photos',
      disabled: isExporting || !hasInk(draft.strokes),
      onPress: onExport,
    },
    {
      icon: BrushCleaning,
      accent: 'orange',
      label: 'Clear canvas',
      disabled: isExporting || draft.strokes.length === 0,
      onPress: draft.clear,
    },
    {
      icon: Trash,
      label: 'Delete sketch',
      isDestructive: true,
      disabled: isExporting,
      onPress: deleteDraft,
    },
  ];
  return <MenuButton title="This sketch" variant="surface" items={items} />;
}
