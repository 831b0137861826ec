import { View } from 'react-native';
import { Row } from '../Row.js';
import { Text } from '../Text.js';
import { createThemedStyles } from '../theme/createThemedStyles.js';
import { useTheme } from '../theme/useTheme.js';

/** `color` is the name of a color role. */
export function LegendLabel({ label, color }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.sm / 2 },
}));
