import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext.js';

/**
 * Asks for the camera once. `permission` is `pending`, `granted` or `denied`, and `isActive` is true
 * while the screen is in front of the user.
 */
export function useCameraAccess() {
  const { appState, camera } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [permission, setPermission] = useState('pending');

  useEffect(() => appState.subscribe((state) => setIsForeground(state === 'active')), [appState]);

  useEffect(() => {
    camera.requestPermission().then((isGranted) => setPermission(isGranted ? 'granted' : 'denied'));
  }, [camera]);

  return { permission, isActive: isFocused && isForeground };
}
