import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { StyleSheet, View } from 'react-native';
import { Bar } from '../../components/Bar.js';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';

const TARGET_ASPECT_RATIO = 2;

/** Drawn over the camera. The target is centered, since the decoder reads the frame's center. */
export function ScannerOverlay({ instruction, isTorchOn, onToggleTorch }) {
  const styles = useStyles();
  useAnnouncement(instruction);
  return (
    <Bar style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.margin, styles.aboveTarget]}>
        <View style={styles.instruction}>
          <Text color="onBar" align="center">
            {instruction}
          </Text>
        </View>
      </View>
      <View style={styles.target} />
      <View style={styles.margin}>
        <Button
          compact
          label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
          icon={isTorchOn ? FlashlightOff : Flashlight}
          variant={isTorchOn ? 'primary' : 'onBar'}
          onPress={onToggleTorch}
        />
      </View>
    </Bar>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  overlay: { padding: spacing.md, gap: spacing.lg, pointerEvents: 'box-none' },
  margin: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  aboveTarget: { justifyContent: 'flex-end' },
  instruction: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.bar,
  },
  target: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    aspectRatio: TARGET_ASPECT_RATIO,
    borderRadius: radii.xl,
    borderWidth: sizes.borderThick,
    borderColor: colors.onMedia,
    pointerEvents: 'none',
  },
}));
