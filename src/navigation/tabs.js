import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { ROUTES } from './routes';

export const TABS = {
  [ROUTES.home]: { label: 'Home', icon: House },
  [ROUTES.explore]: { label: 'Explore', icon: Compass },
  [ROUTES.chat]: { label: 'Chat', icon: MessageCircle },
};
