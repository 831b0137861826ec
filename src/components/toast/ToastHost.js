import { useContext, useEffect, useRef } from 'react';
import FlashMessage from 'react-native-flash-message';
import { LayerContext } from '../layers/LayerContext.js';
import { registerToastHost } from './showToast.js';
import { Toast } from './Toast.js';

const getFadeStyle = (opacity) => ({ opacity });

/** Shows toasts at the bottom of its parent view while its layer is the topmost. */
export function ToastHost() {
  const { isActive } = useContext(LayerContext);
  const hostRef = useRef(null);

  useEffect(() => (isActive ? registerToastHost(hostRef.current) : undefined), [isActive]);

  return (
    <FlashMessage
      ref={hostRef}
      position="bottom"
      autoHide={false}
      canRegisterAsDefault={false}
      transitionConfig={getFadeStyle}
      MessageComponent={Toast}
    />
  );
}
