import { View } from 'react-native';
import { Button } from './Button.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';

export function EmptyState({ icon: Icon, title, message, actionLabel, onAction, children }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  return (
    <View style={styles.container}>
      {Icon && (
        <View style={styles.iconCircle}>
          <Icon color={colors.action} size={sizes.iconXl} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
      {Boolean(actionLabel) && (
        <Button label={actionLabel} variant="secondary" onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconCircle: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.actionTint,
  },
  message: { width: '100%', maxWidth: sizes.maxDialogWidth },
  action: { minWidth: 3 * sizes.button, marginTop: spacing.md },
}));
