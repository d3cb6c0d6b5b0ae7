import { useNavigation } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';

import { RowCard } from '../../components/RowCard';
import { BACKPACK_LIMIT } from '../../domain/toolkit';
import { useBackpackTools } from '../../hooks/useSavedTools';
import { ROUTES } from '../../navigation/routes';

export function BackpackLink() {
  const navigation = useNavigation();
  const toolCount = useBackpackTools().tools.length;
  return (
    <RowCard
      icon={Backpack}
      accent="green"
      title="Your Backpack"
      caption={
        toolCount > 0 ? `${toolCount} of ${BACKPACK_LIMIT} tools` : 'Tap ♡ to keep a tool close'
      }
      // The Backpack also opens the Toolkit; `pop` keeps the two from stacking up.
      onPress={() => navigation.navigate(ROUTES.backpack, undefined, { pop: true })}
    />
  );
}
