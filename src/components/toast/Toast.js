import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Pressable, View } from 'react-native';
import { Bar } from '../Bar.js';
import { Text } from '../Text.js';
import { createThemedStyles } from '../theme/createThemedStyles.js';
import { useTheme } from '../theme/useTheme.js';
import { useAnnouncement } from '../useAnnouncement.js';
import { hideToast } from './showToast.js';

/** Only the action takes touches, so a toast never blocks the control under it. */
export function Toast({ message: toast }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const isError = toast.tone === 'error';
  useAnnouncement(toast.message);

  function handleAction() {
    hideToast();
    toast.onAction();
  }

  return (
    <Bar role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
      <View style={styles.content}>
        {isError && <CircleAlert color={colors.onBar} size={sizes.icon} />}
        <Text color="onBar" style={styles.message}>
          {toast.message}
        </Text>
      </View>
      {Boolean(toast.actionLabel) && (
        <Pressable
          role="button"
          onPress={handleAction}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="heading" color={isError ? 'onBar' : 'actionOnBar'}>
            {toast.actionLabel}
          </Text>
        </Pressable>
      )}
    </Bar>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  toast: {
    minHeight: sizes.button,
    width: '94%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    marginBottom: spacing.sm,
    backgroundColor: colors.barFill,
    borderRadius: radii.lg,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.dangerFill },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressed: { opacity: opacities.pressed },
}));
