import { describePanel, isPanelMarked } from '@dentwright/domain/panels/describePanel.js';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { PanelBadge } from '../../components/PanelBadge.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { PriceTag } from './PriceTag.js';
import { usePanelState } from './usePanelState.js';

const HOLD_DELAY_MS = 450;
const RING_OFFSET = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Open panel details' }];

export const PanelCircle = memo(function PanelCircle({
  estimateId,
  panelKey,
  panelLabel,
  tapHint,
  layout,
  isReadOnly,
  onTap,
  onHold,
}) {
  const styles = useStyles();
  const { summary, isSelected, viewRef } = usePanelState(estimateId, panelKey);
  const isMarked = isPanelMarked(summary);
  const diameter = isMarked ? layout.markedDiameter : layout.emptyDiameter;
  const ringDiameter = diameter + 2 * RING_OFFSET;

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.target, layout.targets[panelKey], isMarked && styles.raised]}
    >
      <View aria-hidden style={styles.content}>
        {isSelected && (
          <View style={[styles.ring, { width: ringDiameter, height: ringDiameter }]} />
        )}
        <PanelBadge summary={summary} diameter={diameter} showsPlus={!isReadOnly} />
        {isMarked && <PriceTag summary={summary} top={layout.tagOffset} />}
      </View>
      <Pressable
        role="button"
        aria-label={describePanel(panelLabel, summary, summary.photoCount)}
        accessibilityHint={tapHint}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onHold(panelKey)}
        delayLongPress={HOLD_DELAY_MS}
        onPress={() => onTap(panelKey)}
        onLongPress={() => onHold(panelKey)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes }) => ({
  target: { position: 'absolute' },
  button: { position: 'absolute', inset: 0, borderRadius: radii.lg },
  raised: { zIndex: 1 },
  pressed: { backgroundColor: colors.action, opacity: 1 - opacities.pressed },
  // The tag overhangs the target, and must not take touches that belong to a neighbor.
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 2 * sizes.border,
    borderColor: colors.action,
    backgroundColor: colors.card,
  },
}));
