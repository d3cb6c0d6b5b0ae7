import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '../../components/ConfirmProvider';

/** Shows the `confirmation` dialog before the screen closes; null lets it close at once. */
export function useLeaveConfirmation(confirmation) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(confirmation !== null, async ({ data }) => {
    if (await confirm(confirmation)) navigation.dispatch(data.action);
  });
}
