import { memo } from 'react';
import { View } from 'react-native';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';

const TEXT_COLORS = {
  neutral: 'textMuted',
  outline: 'textMuted',
  accent: 'action',
  strong: 'onInverse',
  warning: 'warningText',
  danger: 'danger',
};

export const Chip = memo(function Chip({ label, tone = 'neutral' }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text variant="caption" color={TEXT_COLORS[tone]} style={[styles.chip, styles[tone]]}>
        {label}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  container: { alignItems: 'flex-start' },
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
    borderWidth: sizes.hairline,
    borderColor: colors.transparent,
    overflow: 'hidden',
  },
  neutral: { backgroundColor: colors.fill },
  outline: { borderColor: colors.outline },
  accent: { backgroundColor: colors.actionTint },
  strong: { backgroundColor: colors.inverse },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
}));
