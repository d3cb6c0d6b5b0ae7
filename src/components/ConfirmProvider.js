import { createContext, useCallback, useContext, useEffect, useState } from 'react';

import { Dialog } from './Dialog';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  const confirm = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  // A request that is replaced or unmounted counts as cancelled, so that no caller waits forever.
  useEffect(() => () => request?.resolve(false), [request]);

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          icon={request.icon}
          accent={request.isDestructive ? 'danger' : 'blue'}
          title={request.title}
          message={request.message}
          onClose={() => resolveRequest(false)}
          actions={[
            {
              label: request.confirmLabel,
              variant: request.isDestructive ? 'danger' : 'primary',
              onPress: () => resolveRequest(true),
            },
            {
              label: request.cancelLabel ?? 'Cancel',
              variant: 'text',
              onPress: () => resolveRequest(false),
            },
          ]}
        />
      )}
    </ConfirmContext>
  );
}

/**
 * Returns `confirm({ icon, title, message, confirmLabel, cancelLabel, isDestructive })`, which
 * opens a dialog and resolves to whether the user confirmed.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
