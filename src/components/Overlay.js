import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ModalLayer } from './layers/ModalLayer.js';
import { useModalLifecycle } from './layers/useModalLifecycle.js';
import { useRetainedContent } from './layers/useRetainedContent.js';
import { spacing } from './theme/tokens.js';
import { useTheme } from './theme/useTheme.js';

const FADE_DURATION_MS = 150;
// The library replaces a duration of 0 with its default.
const REDUCED_MOTION_FADE_DURATION_MS = 1;

/**
 * The only importer of react-native-modal. Content is centered or, with `fullScreen`, laid out in
 * window coordinates. `onClose` reports a press on the backdrop or on Android's back button.
 */
export function Overlay({
  visible,
  onClose,
  onClosed,
  label,
  fullScreen = false,
  dimmed = true,
  children,
}) {
  const { colors, opacities } = useTheme();
  const frame = useSafeAreaFrame();
  const fadeDurationMs = useReducedMotion() ? REDUCED_MOTION_FADE_DURATION_MS : FADE_DURATION_MS;
  const { phase, layer, finishClosing } = useModalLifecycle({ visible, onClosed });
  const content = useRetainedContent(visible, children);

  if (phase === 'closed') return null;
  return (
    <Modal
      isVisible={phase === 'open'}
      aria-label={label}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={fadeDurationMs}
      animationOutTiming={fadeDurationMs}
      backdropTransitionInTiming={fadeDurationMs}
      backdropTransitionOutTiming={fadeDurationMs}
      backdropColor={colors.scrim}
      backdropOpacity={dimmed ? opacities.scrim : 0}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={finishClosing}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.content, !fullScreen && styles.centered, !visible && styles.inert]}
      >
        <ModalLayer layer={layer}>{content}</ModalLayer>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  inert: { pointerEvents: 'none' },
});
