import { View } from 'react-native';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** A circle with the initials of `name`, or with `icon`. */
export function Avatar({ name, icon: Icon }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  return (
    <View aria-hidden style={styles.circle}>
      {Icon ? (
        <Icon color={colors.action} size={sizes.iconSm} />
      ) : (
        <Text variant="label" color="action" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  circle: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.actionTint,
  },
}));
