import ImageOff from 'lucide-react-native/icons/image-off';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useTheme } from '../../components/theme/useTheme.js';
import { usePhotoUri } from './usePhotoUri.js';

/** A square that fills its parent's width. The parent carries the spoken label. */
export function PhotoThumbnail({ estimateId, photoId }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { uri, error } = usePhotoUri({ estimateId, photoId, size: 'thumbnail' });

  return (
    <View aria-hidden style={styles.frame}>
      {/* Without `resize`, Android keeps each full-size bitmap in memory. */}
      {Boolean(uri) && (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {Boolean(error) && <ImageOff color={colors.textMuted} size={sizes.icon} />}
      {!uri && !error && <ActivityIndicator color={colors.textMuted} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
}));
