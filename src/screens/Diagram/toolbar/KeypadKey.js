import { Pressable } from 'react-native';
import { Text } from '../../../components/Text.js';
import { createThemedStyles } from '../../../components/theme/createThemedStyles.js';
import { useTheme } from '../../../components/theme/useTheme.js';

/** Shows `icon` when given, and `label` otherwise. */
export function KeypadKey({ label, icon: Icon, isPrimary = false, onPress }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.key, isPrimary && styles.primary, pressed && styles.pressed]}
    >
      {Icon ? (
        <Icon color={isPrimary ? colors.onAction : colors.text} size={sizes.icon} />
      ) : (
        <Text variant="title">{label}</Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes }) => ({
  key: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  primary: { backgroundColor: colors.actionFill },
  pressed: { opacity: opacities.pressed },
}));
