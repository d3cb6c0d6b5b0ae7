import ImageDown from 'lucide-react-native/icons/image-down';
import { useState } from 'react';

import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';

const PERMISSION_CONFIRMATION = {
  icon: ImageDown,
  title: 'Not saved to Photos',
  message: 'Saving to Photos needs permission — open Settings',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

const FAILURE_CONFIRMATION = {
  icon: ImageDown,
  title: 'Not saved to Photos',
  message: 'Your phone may be out of space. Your drawing is still here.',
  confirmLabel: 'Retry',
  cancelLabel: 'Not now',
};

/**
 * Exports the sketch of `draft` to the photo library. While `exportedSketch` is set, the caller
 * renders an `ImageWriter` for it, which calls `finishExport`.
 */
export function usePhotoExport(draft) {
  const { links, photoLibrary } = useServices();
  const { sketches } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();
  const [exportedSketch, setExportedSketch] = useState(null);

  async function startExport() {
    await draft.saveNow();
    setExportedSketch(sketches.getRecord(draft.id));
  }

  async function finishExport(uri) {
    const result = uri && (await photoLibrary.saveImage(uri).catch(() => null));
    setExportedSketch(null);
    if (result === 'saved') {
      showToast({ message: 'Saved to Photos' });
    } else if (result === 'denied') {
      if (await confirm(PERMISSION_CONFIRMATION)) links.openSystemSettings();
    } else if (await confirm(FAILURE_CONFIRMATION)) {
      startExport();
    }
  }

  return { exportedSketch, startExport, finishExport };
}
