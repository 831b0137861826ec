import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext } from 'react';
import { Pressable, View } from 'react-native';
import { RowInsetContext } from './RowInsetContext.js';
import { SplitRow } from './SplitRow.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';

/** `children` render under the subtitle. `label` replaces the spoken text of a pressable row. */
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  trailing,
  onPress,
  destructive = false,
  chevron = Boolean(onPress),
  disabled = false,
  label,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const rowStyle = [styles.row, { paddingHorizontal: useContext(RowInsetContext) }];

  const content = (
    <>
      {Icon && <Icon color={destructive ? colors.danger : colors.action} size={sizes.icon} />}
      {leading}
      <SplitRow
        style={styles.body}
        trailing={value == null ? trailing : <Text tabular>{value}</Text>}
      >
        <Text variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </SplitRow>
      {chevron && <ChevronRight color={colors.outline} size={sizes.icon} />}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed, disabled && styles.disabled]}
      {...containerProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacities.disabled },
}));
