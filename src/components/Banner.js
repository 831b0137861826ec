import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Button } from './Button.js';
import { FirstLineIcon } from './FirstLineIcon.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';
import { useAnnouncement } from './useAnnouncement.js';

const TONES = {
  info: { icon: Info, accentColor: 'action', backgroundColor: 'actionTint' },
  warning: { icon: TriangleAlert, accentColor: 'warningText', backgroundColor: 'warningTint' },
  error: { icon: CircleAlert, accentColor: 'danger', backgroundColor: 'dangerTint' },
};

export function Banner({
  tone = 'info',
  icon: Icon = TONES[tone].icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
  children,
}) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { accentColor, backgroundColor } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? (title ?? message) : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[backgroundColor] }, style]}
    >
      <View style={styles.content}>
        <FirstLineIcon
          icon={Icon}
          textVariant={title ? 'bodyStrong' : 'secondary'}
          color={colors[accentColor]}
          size={sizes.icon}
        />
        <View style={styles.texts}>
          {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
          {Boolean(message) && <Text variant="secondary">{message}</Text>}
          {children}
        </View>
      </View>
      {Boolean(actionLabel) && (
        <Button label={actionLabel} variant="secondary" compact onPress={onAction} />
      )}
    </View>
  );
}

// The action moves under the text when it would leave the text less than this width.
const MIN_CONTENT_WIDTH = 220;

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CONTENT_WIDTH,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs, justifyContent: 'center' },
}));
