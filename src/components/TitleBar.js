import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';

// The bar does not scroll, so its text grows less than the content's.
const MAX_BAR_FONT_SCALE = 1.4;

export function TitleBar({ title, subtitle, onBack, backLabel = 'Back', actions, largeTitle }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={backLabel} variant="onBar" onPress={onBack} />
      )}
      <View style={[styles.titles, !onBack && styles.titlesWithoutBack]}>
        <Text
          role="heading"
          variant={largeTitle ? 'display' : 'title'}
          color="onBar"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text
            variant="secondary"
            color="onBarMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  bar: {
    minHeight: sizes.titleBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  titlesWithoutBack: { paddingLeft: spacing.lg },
}));
