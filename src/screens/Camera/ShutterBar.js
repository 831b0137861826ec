import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useGuardedPress } from '../../components/useGuardedPress.js';
import { PhotoThumbnail } from '../Photos/PhotoThumbnail.js';

export function ShutterBar({
  estimateId,
  latestPhotoId,
  canCapture,
  onCapture,
  onOpenLatest,
  onDone,
}) {
  const styles = useStyles();
  const { handlePress, isPending } = useGuardedPress(onCapture);
  const isDisabled = !canCapture || isPending;

  return (
    <Row>
      <Row grow>
        {Boolean(latestPhotoId) && (
          <Pressable
            role="button"
            aria-label="View last photo"
            onPress={onOpenLatest}
            style={({ pressed }) => [styles.latestPhoto, pressed && styles.pressed]}
          >
            <PhotoThumbnail key={latestPhotoId} estimateId={estimateId} photoId={latestPhotoId} />
          </Pressable>
        )}
      </Row>
      <Pressable
        role="button"
        aria-label="Take photo"
        disabled={isDisabled}
        onPress={handlePress}
        style={({ pressed }) => [
          styles.shutter,
          pressed && styles.pressed,
          isDisabled && styles.disabled,
        ]}
      >
        <View style={styles.shutterFill} />
      </Pressable>
      <Row grow justify="flex-end">
        <Button label="Done" disabled={isPending} onPress={onDone} />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  latestPhoto: { width: sizes.button },
  shutter: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.borderThick,
    borderColor: colors.onMedia,
  },
  shutterFill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onMedia },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
