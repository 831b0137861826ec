import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { FieldFrame } from './FieldFrame.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';

/** With `multiple`, `value` is an array of option values. */
export function ChoiceChips({
  label,
  options,
  value,
  onChange,
  multiple = false,
  disabled = false,
  ...frameProps
}) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();

  function selectOption(optionValue) {
    onChange(multiple ? toggleValue(value, optionValue) : optionValue);
  }

  return (
    <FieldFrame label={label} {...frameProps}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const isSelected = multiple ? value.includes(option.value) : option.value === value;
          return (
            <Pressable
              key={option.value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => selectOption(option.value)}
              style={({ pressed }) => [
                styles.chip,
                isSelected && styles.selected,
                pressed && styles.pressed,
                disabled && styles.disabled,
              ]}
            >
              {multiple && isSelected && <Check color={colors.onAction} size={sizes.iconSm} />}
              <Text variant="label" color={isSelected ? 'onAction' : 'text'} style={styles.label}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

function toggleValue(values, toggledValue) {
  return values.includes(toggledValue)
    ? values.filter((value) => value !== toggledValue)
    : [...values, toggledValue];
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.card,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.actionFill, borderColor: colors.actionFill },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
