import { COUNT_FONT_SIZE } from '@dentwright/domain/diagram/diagramLayout.js';
import { getDisplayedSeverity, isPanelMarked } from '@dentwright/domain/panels/describePanel.js';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { Text, View } from 'react-native';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { sizes } from './theme/tokens.js';
import { useTheme } from './theme/useTheme.js';

const MIN_LONG_COUNT = 100;
const MARK_DIAMETER = 19;
const MARK_OFFSET = -7;
const MARK_ICON_SIZE = 12;
const MARK_STROKE_WIDTH = 2.75;

/**
 * A panel's circle: severity color, dent count and marks. `summary` is the panel's priced summary,
 * with an optional `photoCount`. It is decorative: its parent supplies the accessible name.
 */
export function PanelBadge({ summary, diameter = sizes.badge, showsPlus = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const severity = getDisplayedSeverity(summary);
  const { fill, text } = colors.severity[severity];
  const isMarked = isPanelMarked(summary);
  const markIconProps = {
    color: colors.onInverse,
    size: MARK_ICON_SIZE,
    strokeWidth: MARK_STROKE_WIDTH,
  };

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        isMarked && styles.marked,
        severity === 'unpriced' && styles.unpriced,
        { width: diameter, height: diameter, backgroundColor: fill },
      ]}
    >
      {isMarked && (
        <Text
          allowFontScaling={false}
          style={[
            styles.count,
            summary.dentCount >= MIN_LONG_COUNT && styles.longCount,
            { color: text },
          ]}
        >
          {summary.dentCount}
        </Text>
      )}
      {!isMarked && showsPlus && <Plus color={text} size={sizes.iconSm} />}
      {summary.notRepairable && (
        <View style={[styles.mark, styles.topLeft]}>
          <Ban {...markIconProps} />
        </View>
      )}
      {summary.needsPrice && !summary.notRepairable && (
        <View style={[styles.mark, styles.topLeft]}>
          <Text allowFontScaling={false} style={styles.markText}>
            ?
          </Text>
        </View>
      )}
      {summary.photoCount > 0 && (
        <View style={[styles.mark, styles.topRight]}>
          <Camera {...markIconProps} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, radii, typography }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  marked: { borderColor: colors.inverse },
  unpriced: { borderStyle: 'dashed', borderWidth: sizes.borderThick },
  // Wider than the circle, so that a long count overflows it instead of wrapping.
  count: {
    width: sizes.touchTarget,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: COUNT_FONT_SIZE,
  },
  longCount: { fontSize: typography.label.fontSize },
  mark: {
    position: 'absolute',
    top: MARK_OFFSET,
    width: MARK_DIAMETER,
    height: MARK_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.onInverse,
    backgroundColor: colors.inverse,
  },
  topLeft: { left: MARK_OFFSET },
  topRight: { right: MARK_OFFSET },
  markText: { ...typography.caption, fontFamily: fonts.bold, color: colors.onInverse },
}));
