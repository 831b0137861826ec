import { PRICE_TAG, formatTagPrice } from '@dentwright/domain/diagram/diagramLayout.js';
import { describePanelPrice } from '@dentwright/domain/panels/describePanel.js';
import { Text, View } from 'react-native';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';

const MAX_REGULAR_TEXT_LENGTH = 9;

function describeTag(summary) {
  // There is no room for "Included" beside an amount.
  if (summary.included && !summary.needsPrice && summary.subtotalCents > 0) {
    return `+${formatTagPrice(summary.subtotalCents)}`;
  }
  return describePanelPrice(summary, formatTagPrice);
}

/** Its size is fixed so that it covers no neighbor; the panel list follows the system's text size. */
export function PriceTag({ summary, top }) {
  const styles = useStyles();
  const text = describeTag(summary);
  const isLong = text.length > MAX_REGULAR_TEXT_LENGTH;

  return (
    <View style={[styles.slot, { top }]}>
      <View style={[styles.tag, isLong && styles.narrowPadding]}>
        <Text allowFontScaling={false} style={[styles.text, isLong && styles.smallText]}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, radii, spacing }) => ({
  slot: { position: 'absolute', width: PRICE_TAG.maxWidth, alignItems: 'center' },
  tag: {
    height: PRICE_TAG.height,
    minWidth: PRICE_TAG.maxWidth / 2,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
  narrowPadding: { width: PRICE_TAG.maxWidth, paddingHorizontal: spacing.none },
  text: { fontFamily: fonts.bold, fontSize: PRICE_TAG.fontSize, color: colors.onInverse },
  smallText: { fontFamily: fonts.semibold, fontSize: PRICE_TAG.smallFontSize },
}));
