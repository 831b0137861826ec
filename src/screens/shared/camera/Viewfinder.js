import CameraOff from 'lucide-react-native/icons/camera-off';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.js';
import { ErrorState } from '../../../components/ErrorState.js';
import { createThemedStyles } from '../../../components/theme/createThemedStyles.js';
import { useCameraAccess } from './useCameraAccess.js';

/** Shows `renderCamera({isActive, style})` under `children`, or else why there is no camera. */
export function Viewfinder({
  renderCamera,
  deniedMessage,
  hasFailed,
  failureMessage,
  onRetry,
  children,
}) {
  const styles = useStyles();
  const { permission, isActive, openSettings } = useCameraAccess();

  if (permission === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera is off"
        message={deniedMessage}
        actionLabel="Open Settings"
        onAction={openSettings}
      />
    );
  }
  if (hasFailed) {
    return <ErrorState title="The camera stopped" message={failureMessage} onRetry={onRetry} />;
  }
  return (
    <View style={styles.viewfinder}>
      {permission === 'granted' && renderCamera({ isActive, style: StyleSheet.absoluteFill })}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1, backgroundColor: colors.media },
}));
