import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { OptionSheet } from './OptionSheet.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';

const ALL_LABEL = 'All';

/** A `value` of null means that the filter is off. */
export function FilterPill({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const textColor = selectedOption ? 'onAction' : 'text';

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedOption?.label ?? ALL_LABEL}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [
          styles.pill,
          selectedOption && styles.active,
          pressed && styles.pressed,
        ]}
      >
        <Text variant="label" color={textColor}>
          {selectedOption?.label ?? label}
        </Text>
        <ChevronDown color={colors[textColor]} size={sizes.iconSm} />
      </Pressable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={[{ value: null, label: ALL_LABEL }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  pill: {
    minHeight: sizes.touchTarget + 2 * sizes.hairline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
  active: { backgroundColor: colors.actionFill, borderColor: colors.actionFill },
  pressed: { opacity: opacities.pressed },
}));
