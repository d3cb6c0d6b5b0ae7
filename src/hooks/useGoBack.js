import { useNavigation } from '@react-navigation/native';

/** Returns `goBack()`, which ignores a call from a screen that is already closing (a double tap). */
export function useGoBack() {
  const navigation = useNavigation();
  return function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
