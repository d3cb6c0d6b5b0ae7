import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';

import { useGoBack } from '../hooks/useGoBack';
import { IconButton } from './IconButton';

/** Leaves the screen. `isClose` shows a cross, for a flow that has its own Back button. */
export function BackButton({ variant = 'header', isClose = false }) {
  const goBack = useGoBack();
  return (
    <IconButton
      icon={isClose ? X : ChevronLeft}
      label={isClose ? 'Close' : 'Go back'}
      variant={variant}
      onPress={goBack}
    />
  );
}
