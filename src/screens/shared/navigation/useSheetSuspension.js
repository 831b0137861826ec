import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * A native modal stays above any screen pushed behind it. `suspendFor(action)` hides the sheet,
 * runs `action` once it is gone, and shows the sheet again when its screen next has focus.
 */
export function useSheetSuspension() {
  const navigation = useNavigation();
  const [suspension, setSuspension] = useState(null);

  useFocusEffect(useCallback(() => setSuspension(null), []));

  async function handleClosed() {
    if (!suspension) return;
    try {
      await suspension.action();
    } finally {
      if (navigation.isFocused()) setSuspension(null);
    }
  }

  return {
    isSuspended: suspension !== null,
    suspendFor: (action) => setSuspension({ action }),
    handleClosed,
  };
}
