import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

function subscribeWhileFocused(store, navigation, listener) {
  const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && listener());
  const unsubscribeFromFocus = navigation.addListener('focus', listener);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromFocus();
  };
}

/** Store changes reach `children` only while their screen is in front, and again when it returns. */
export function PauseWhileCovered({ children }) {
  const store = useStore();
  const navigation = useNavigation();
  const pausingStore = useMemo(
    () => ({
      ...store,
      subscribe: (listener) => subscribeWhileFocused(store, navigation, listener),
    }),
    [store, navigation],
  );
  return <Provider store={pausingStore}>{children}</Provider>;
}
