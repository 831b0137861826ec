import CameraOff from 'lucide-react-native/icons/camera-off';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useServices } from '../../services/ServicesContext.js';
import { PERMISSION_DENIED_MESSAGE } from '../Photos/usePhotoSources.js';
import { useCameraAccess } from '../shared/useCameraAccess.js';

export function Viewfinder({ hasFailed, onRetry, ...cameraProps }) {
  const styles = useStyles();
  const { camera } = useServices();
  const { permission, isActive, openSettings } = useCameraAccess();

  if (permission === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera is off"
        message={PERMISSION_DENIED_MESSAGE}
        actionLabel="Open Settings"
        onAction={openSettings}
      />
    );
  }
  if (hasFailed) {
    return (
      <ErrorState
        title="The camera stopped"
        message="Close other apps that use it and try again. The photos you took are saved."
        onRetry={onRetry}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {permission === 'granted' && (
        <camera.CameraView {...cameraProps} isActive={isActive} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1, backgroundColor: colors.media },
}));
