import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { MAX_BAR_FONT_SCALE } from '../../components/theme/tokens.js';
import { useTheme } from '../../components/theme/useTheme.js';
import { selectUploadState } from '../../redux/photos/photoSelectors.js';
import { PhotoThumbnail } from './PhotoThumbnail.js';
import { UPLOAD_STATE_DISPLAY } from './uploadStateDisplay.js';

const TILE_WIDTH = '33.33%';

function PhotoTile({ estimateId, photo, position, showsCaption, onPress }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const uploadState = useSelector((state) =>
    selectUploadState(state, { estimateId, photoId: photo.id }),
  );
  const { label, icon: StateIcon, color } = UPLOAD_STATE_DISPLAY[uploadState];

  return (
    <Pressable
      role="button"
      aria-label={`Photo ${position}, ${photo.caption}, ${label}`}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <PhotoThumbnail estimateId={estimateId} photoId={photo.id} />
      {showsCaption && (
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {photo.caption}
        </Text>
      )}
      <Row gap="xs">
        <StateIcon color={colors[color]} size={sizes.iconXs} />
        <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </Text>
      </Row>
    </Pressable>
  );
}

/** It wraps rather than scrolls, so that no pending or failed photo is out of sight. */
export function PhotoGrid({ estimateId, photos, showsCaptions = false, onOpen }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          estimateId={estimateId}
          photo={photo}
          position={index + 1}
          showsCaption={showsCaptions}
          onPress={() => onOpen(photo.id)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ opacities, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  tile: { width: TILE_WIDTH, padding: spacing.xs, gap: spacing.xxs },
  pressed: { opacity: opacities.pressed },
}));
