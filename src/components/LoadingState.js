import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text.js';
import { spacing } from './theme/tokens.js';
import { useTheme } from './theme/useTheme.js';

export function LoadingState({ label = 'Loading' }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <Text aria-hidden color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
