import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * Returns the state of `store`, updated only while the screen is focused, so that a list does not
 * sort and render behind the editor on each autosave.
 */
export function useStoreWhileFocused(store) {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe(setState);
    }, [store]),
  );
  return state;
}
