import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text.js';
import { createThemedStyles } from '../../../components/theme/createThemedStyles.js';

export function RowLabel({ row, style, children }) {
  const styles = useStyles();
  const text = (
    <Text variant="label" color={row.onPress ? 'action' : 'text'}>
      {children}
    </Text>
  );
  if (!row.onPress) return <View style={style}>{text}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`Edit ${row.spokenLabel}`}
      onPress={row.onPress}
      style={({ pressed }) => [styles.rowButton, style, pressed && styles.pressed]}
    >
      {text}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  rowButton: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.sm },
  pressed: { backgroundColor: colors.pressed },
}));
