import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';
import { spacing } from './theme/tokens.js';

export function SectionHeader({ title, action }) {
  return (
    <View style={[styles.header, !action && styles.withoutAction]}>
      <Text role="heading" aria-level={2} variant="overline" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  withoutAction: { paddingTop: spacing.sm },
  title: { flex: 1 },
});
