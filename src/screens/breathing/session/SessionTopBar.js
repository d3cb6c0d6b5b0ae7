import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { BackButton } from '../../../components/BackButton';
import { IconButton } from '../../../components/IconButton';
import { TopBar } from '../../../components/TopBar';
import { useOpenCrisisHelp } from './useOpenCrisisHelp';

/** Close, `children` and Crisis Help. `variant` is an `IconButton` variant. */
export function SessionTopBar({ variant, statusBarStyle, children }) {
  const openCrisisHelp = useOpenCrisisHelp();
  return (
    <TopBar statusBarStyle={statusBarStyle}>
      <BackButton isClose variant={variant} />
      {children}
      <IconButton
        icon={LifeBuoy}
        label="Need help now?"
        variant={variant}
        onPress={openCrisisHelp}
      />
    </TopBar>
  );
}
