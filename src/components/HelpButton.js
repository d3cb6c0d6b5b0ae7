import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { ROUTES } from '../navigation/routes';
import { HeaderPill } from './HeaderPill';
import { IconButton } from './IconButton';

const LABEL = 'Need help now?';

/** Opens Crisis Help. `variant` is 'pill', or an `IconButton` variant. */
export function HelpButton({ variant = 'header' }) {
  const navigation = useNavigation();
  const openCrisisHelp = () => navigation.navigate(ROUTES.crisisHelp);
  return variant === 'pill' ? (
    <HeaderPill icon={LifeBuoy} label={LABEL} onPress={openCrisisHelp} />
  ) : (
    <IconButton icon={LifeBuoy} label={LABEL} variant={variant} onPress={openCrisisHelp} />
  );
}
