import { ActivityIndicator, Pressable } from 'react-native';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';
import { useGuardedPress } from './useGuardedPress.js';

const LABEL_COLORS = {
  primary: 'onAction',
  secondary: 'action',
  plain: 'action',
  danger: 'onAction',
  dangerPlain: 'danger',
  onBar: 'onBar',
};

/** When `onPress` returns a promise, the button is busy until that promise settles. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  busy = false,
  disabled = false,
  compact = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { handlePress, isPending } = useGuardedPress(onPress);
  const isBusy = busy || isPending;
  const labelColor = LABEL_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        compact && styles.compact,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && Icon && (
        <Icon color={colors[labelColor]} size={compact ? sizes.iconSm : sizes.icon} />
      )}
      <Text
        variant={compact ? 'label' : 'heading'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.actionFill },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderColor: colors.action,
  },
  danger: { backgroundColor: colors.dangerFill },
  onBar: { backgroundColor: colors.barFill },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
