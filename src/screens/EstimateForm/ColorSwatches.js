import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { PAINT_COLORS } from '../../components/theme/paintColors.js';
import { useFontScale } from '../../components/theme/useFontScale.js';
import { setFormValue } from './setFormValue.js';

// Six to a row, or four with large text.
const MIN_OPTION_WIDTH = '16%';
const MIN_WIDE_OPTION_WIDTH = '24%';

/** Sets the form's `color` in one tap. */
export function ColorSwatches({ form }) {
  const styles = useStyles();
  const hasLargeText = useFontScale() > 1;
  const color = useWatch({ control: form.control, name: 'color' });

  return (
    <View role="radiogroup" aria-label="Common paints" style={styles.grid}>
      {Object.entries(PAINT_COLORS).map(([name, backgroundColor]) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === color}
          onPress={() => setFormValue(form, 'color', name)}
          style={({ pressed }) => [
            styles.option,
            hasLargeText && styles.wideOption,
            name === color && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <View style={[styles.swatch, { backgroundColor }]} />
          <Text variant="caption" color={name === color ? 'action' : 'textMuted'}>
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    minWidth: MIN_OPTION_WIDTH,
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: sizes.borderThick,
    borderColor: colors.transparent,
  },
  wideOption: { minWidth: MIN_WIDE_OPTION_WIDTH, paddingHorizontal: spacing.none },
  selected: { backgroundColor: colors.actionTint, borderColor: colors.action },
  pressed: { opacity: opacities.pressed },
  swatch: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
}));
