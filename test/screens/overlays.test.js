import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ConfirmProvider, useConfirm } from '../../src/components/ConfirmProvider';
import { Dialog } from '../../src/components/Dialog';
import { OverlayProvider } from '../../src/components/Overlay';

function Providers({ children }) {
  return (
    <OverlayProvider>
      <ConfirmProvider>{children}</ConfirmProvider>
    </OverlayProvider>
  );
}

function Confirmation({ title, onResult }) {
  const confirm = useConfirm();
  useEffect(() => {
    confirm({ title, confirmLabel: 'Yes' }).then(onResult);
  }, [confirm, title, onResult]);
  return null;
}

function MountListener({ onMount }) {
  useEffect(() => {
    onMount();
  }, [onMount]);
  return null;
}

test('a second confirmation cancels the first', async () => {
  const onResult = jest.fn();
  render(<Confirmation title="First" onResult={onResult} />, { wrapper: Providers });
  screen.rerender(<Confirmation title="Second" onResult={onResult} />);
  await act(async () => {});
  expect(onResult.mock.calls).toEqual([[false]]);
});

test('a dialog stays mounted when the one below it closes', () => {
  const onMount = jest.fn();
  const lowerDialog = <Dialog key="lower" title="Lower" actions={[]} />;
  const upperDialog = (
    <Dialog key="upper" title="Upper" actions={[]}>
      <MountListener onMount={onMount} />
    </Dialog>
  );
  render(<>{[lowerDialog, upperDialog]}</>, { wrapper: Providers });
  screen.rerender(<>{[upperDialog]}</>);
  expect(onMount).toHaveBeenCalledTimes(1);
});

test('a dialog announces its title to screen readers', () => {
  render(<Dialog title="Announced" actions={[]} />, { wrapper: Providers });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Announced');
});
