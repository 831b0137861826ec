import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';

/**
 * Like useSelector, but unsubscribed while another screen covers this one, so that work on that
 * screen neither runs `selector` nor renders this one. `selector` must keep its identity.
 */
export function useFocusedSelector(selector) {
  const store = useStore();
  const [value, setValue] = useState(() => selector(store.getState()));

  useFocusEffect(
    useCallback(() => {
      const refreshValue = () => setValue(selector(store.getState()));
      refreshValue();
      return store.subscribe(refreshValue);
    }, [store, selector]),
  );
  return value;
}
