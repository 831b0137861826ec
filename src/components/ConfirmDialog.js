import { ScrollView, View } from 'react-native';
import { Bar } from './Bar.js';
import { Button } from './Button.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';

/**
 * For what cannot be undone: `message` names the consequence and `confirmLabel` the action.
 * With `children` the buttons scroll too, since a field's keyboard leaves no room for both.
 */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  onConfirm,
  secondaryLabel,
  secondaryVariant = 'secondary',
  onSecondary,
  cancelLabel = 'Cancel',
  onCancel,
  onClosed,
  destructive = false,

  children,
}) {
  const styles = useStyles();
  const buttons = (
    <Bar style={styles.buttons}>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      {Boolean(secondaryLabel) && (
        <Button label={secondaryLabel} variant={secondaryVariant} onPress={onSecondary} />
      )}
      <Button label={cancelLabel} variant="plain" onPress={onCancel} />
    </Bar>
  );

  return (
    <Overlay visible={visible} label={title} onClose={onCancel} onClosed={onClosed}>
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <View style={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {Boolean(message) && <Text color="textMuted">{message}</Text>}
            {children}
          </View>
          {Boolean(children) && buttons}
        </ScrollView>
        {!children && buttons}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  dialog: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    maxHeight: '85%',
    backgroundColor: colors.card,
    borderRadius: radii.xl,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.md },
  buttons: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
