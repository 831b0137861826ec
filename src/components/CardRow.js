import { Pressable, View } from 'react-native';
import { createThemedStyles } from './theme/createThemedStyles.js';

/** A row of a Card with free content. It is a button only when `onPress` is given. */
export function CardRow({ leading, onPress, children }) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.content}>{children}</View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, justifyContent: 'center' },
  pressed: { backgroundColor: colors.pressed },
}));
