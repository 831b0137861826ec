import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { DiscardDialog } from './DiscardDialog.js';

/**
 * Asks before the screen is left while `isDirty`, whether by Back, a swipe or Android's back button.
 * Render `dialog`. After a save, call `leaveScreen()` to go back, or `allowLeaving()` and navigate.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const blockedActionRef = useRef(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    blockedActionRef.current = data.action;
    setIsAsking(true);
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);

  function leaveScreen() {
    allowLeaving();
    // The user may already have left while a slow save was running.
    if (navigation.isFocused()) navigation.goBack();
  }

  function keepEditing() {
    blockedActionRef.current = null;
    setIsAsking(false);
  }

  function resumeBlockedAction() {
    if (blockedActionRef.current) navigation.dispatch(blockedActionRef.current);
  }

  const dialog = (
    <DiscardDialog
      visible={isAsking}
      onConfirm={() => setIsAsking(false)}
      onCancel={keepEditing}
      onClosed={resumeBlockedAction}
    />
  );
  return { dialog, allowLeaving, leaveScreen };
}
