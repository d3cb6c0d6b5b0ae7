import { useNavigation } from '@react-navigation/native';

import { getContentRoute } from '../navigation/contentRoute';

/** Returns `openContent(item, params?)`, which opens any content item or Xpedition. */
export function useOpenContent() {
  const navigation = useNavigation();
  return function openContent(item, params) {
    const route = getContentRoute(item);
    navigation.navigate(route.name, { ...route.params, ...params });
  };
}
