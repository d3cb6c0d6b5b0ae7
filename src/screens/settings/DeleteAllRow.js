import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { GroupRow } from '../../components/RowGroup';
import { useRequireAuthentication } from '../../hooks/useRequireAuthentication';
import { useTheme } from '../../theme/ThemeProvider';
import { useDeleteAllData } from './useDeleteAllData';

const DOUBLE_TAP_GUARD_MS = 1000;

function DangerDialog({ action, cancelLabel = 'Keep my data', onClose, ...props }) {
  const actions = [
    { variant: 'danger', ...action },
    { label: cancelLabel, variant: 'text', onPress: onClose },
  ];
  return <Dialog accent="danger" actions={actions} onClose={onClose} {...props} />;
}

/** Its button starts disabled, so that a double tap on the first dialog cannot confirm both. */
function FinalConfirmation({ onConfirm, onClose }) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <DangerDialog
      icon={TriangleAlert}
      title="This can’t be undone"
      message="Tarn keeps no copy. Without a backup file and its recovery code, what you’ve written and drawn will be gone for good."
      action={{ label: 'Delete everything', disabled: !isEnabled, onPress: onConfirm }}
      onClose={onClose}
    />
  );
}

function ProgressDialog() {
  const { colors } = useTheme();
  return (
    <Dialog title="Deleting your data…" actions={[]} onClose={() => {}}>
      <ActivityIndicator aria-label="Deleting" size="large" color={colors.primary} />
    </Dialog>
  );
}

export function DeleteAllRow() {
  const requireAuthentication = useRequireAuthentication();
  const deleteAllData = useDeleteAllData();
  const [step, setStep] = useState(null);
  const closeDialog = () => setStep(null);

  async function requestDeletion() {
    if (await requireAuthentication('Delete all your data')) setStep('firstConfirmation');
  }

  function runDeletion() {
    setStep('deleting');
    deleteAllData().catch(() => setStep('failed'));
  }

  return (
    <>
      <GroupRow icon={Trash} label="Delete all my data" isDestructive onPress={requestDeletion} />
      {step === 'firstConfirmation' && (
        <DangerDialog
          icon={Trash}
          title="Delete all your data?"
          message="Your journal, sketches, chats, tools, progress and settings will be removed from this phone. Backups and exports are kept."
          action={{ label: 'Continue', onPress: () => setStep('finalConfirmation') }}
          onClose={closeDialog}
        />
      )}
      {step === 'finalConfirmation' && (
        <FinalConfirmation onConfirm={runDeletion} onClose={closeDialog} />
      )}
      {step === 'deleting' && <ProgressDialog />}
      {step === 'failed' && (
        <DangerDialog
          icon={TriangleAlert}
          title="Not everything was deleted"
          message="Some of your data is still on this phone. Try again, or uninstall Tarn to remove it."
          action={{ label: 'Try again', onPress: runDeletion }}
          cancelLabel="Not now"
          onClose={closeDialog}
        />
      )}
    </>
  );
}
