import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { FirstLineIcon } from './FirstLineIcon.js';
import { Text } from './Text.js';
import { sizes, spacing } from './theme/tokens.js';
import { useTheme } from './theme/useTheme.js';
import { useAnnouncement } from './useAnnouncement.js';

/** The label above an input, and its error or hint below. */
export function FieldFrame({ ref, label, hideLabel, optional, error, hint, style, children }) {
  const { colors } = useTheme();
  useAnnouncement(error);

  return (
    <View ref={ref} collapsable={false} style={[styles.frame, style]}>
      {!hideLabel && (
        <Text variant="label">
          {label}
          {optional && (
            <Text variant="secondary" color="textMuted">
              {' (optional)'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <View role="alert" style={styles.error}>
          <FirstLineIcon
            icon={CircleAlert}
            textVariant="label"
            color={colors.danger}
            size={sizes.iconSm}
          />
          <Text variant="label" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {!error && Boolean(hint) && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
