import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesContext.js';
import { showErrorToast } from '../errors/showErrorToast.js';

/**
 * Asks for the camera. `permission` is `pending`, `granted` or `denied`, and `isActive` is true
 * while the screen is in front of the user.
 */
export function useCameraAccess() {
  const { appState, camera, links } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [permission, setPermission] = useState('pending');
  const isInSettingsRef = useRef(false);

  useEffect(() => {
    async function requestPermission() {
      const isGranted = await camera.requestPermission().catch(showErrorToast);
      setPermission(isGranted ? 'granted' : 'denied');
    }

    requestPermission();
    return appState.subscribe((state) => {
      setIsForeground(state === 'active');
      // The prompt itself changes the app state, so asking on every return would never end.
      if (state !== 'active' || !isInSettingsRef.current) return;
      isInSettingsRef.current = false;
      requestPermission();
    });
  }, [appState, camera]);

  function openSettings() {
    isInSettingsRef.current = true;
    return links.openSettings();
  }

  return { permission, isActive: isFocused && isForeground, openSettings };
}
