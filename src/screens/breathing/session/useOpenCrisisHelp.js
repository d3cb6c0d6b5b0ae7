import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../../navigation/routes';

/**
 * Returns `openCrisisHelp()`. A session that Crisis Help opened returns to it, so that moving
 * between the two does not grow the stack.
 */
export function useOpenCrisisHelp() {
  const navigation = useNavigation();
  return function openCrisisHelp() {
    if (!navigation.isFocused()) return;
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute.name === ROUTES.crisisHelp) navigation.goBack();
    else navigation.navigate(ROUTES.crisisHelp);
  };
}
