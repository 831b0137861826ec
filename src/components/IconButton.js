import { Pressable } from 'react-native';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';

const ICON_COLORS = { plain: 'textMuted', filled: 'text', onBar: 'onBar', onBarFilled: 'onBar' };

/**
 * Every press counts, so that it suits steppers, keys and Undo. `color` overrides the icon's role.
 * Without `icon` it shows `children`.
 */
export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  disabled = false,
  style,
  children,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const iconSize = variant === 'onBar' ? sizes.iconLg : sizes.icon;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {Icon ? <Icon color={colors[color]} size={iconSize} /> : children}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  filled: { backgroundColor: colors.fill },
  onBarFilled: { width: sizes.button, height: sizes.button, backgroundColor: colors.barFill },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
