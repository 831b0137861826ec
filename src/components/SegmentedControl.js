import { Pressable, View } from 'react-native';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';

/** With `fill`, the segments share the available width. */
export function SegmentedControl({ label, options, value, onChange, fill, disabled = false }) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !fill && styles.fitContent, disabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, fill && styles.fill, pressed && styles.pressed]}
          >
            <View style={[styles.segment, fill && styles.narrow, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'onAction' : 'text'} align="center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.card,
    borderRadius: sizes.button / 2,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
  fitContent: { alignSelf: 'flex-start' },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, padding: spacing.xs },
  fill: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
  },
  narrow: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.actionFill },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
