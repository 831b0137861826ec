import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { Pressable, View } from 'react-native';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { useTheme } from './theme/useTheme.js';

/** `titleAction`, as `{label, onPress}`, makes the title a button that edits what it names. */
export function TitleBar({
  title,
  subtitle,
  titleAction,
  onBack,
  backLabel = 'Back',
  actions,
  largeTitle,
}) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={backLabel} variant="onBar" onPress={onBack} />
      )}
      <View style={[styles.titles, !onBack && styles.titlesWithoutBack]}>
        <Text
          role="heading"
          variant={largeTitle ? 'display' : 'title'}
          color="onBar"
          numberOfLines={1}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <View style={styles.subtitleRow}>
            <Text style={styles.subtitle} variant="secondary" color="onBarMuted" numberOfLines={1}>
              {subtitle}
            </Text>
            {titleAction && <Pencil color={colors.actionOnBar} size={sizes.iconXs} />}
          </View>
        ) : (
          subtitle
        )}
        {titleAction && (
          <Pressable
            role="button"
            aria-label={titleAction.label}
            onPress={titleAction.onPress}
            style={({ pressed }) => [styles.titleAction, pressed && styles.titlePressed]}
          />
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, sizes, spacing }) => ({
  bar: {
    minHeight: sizes.titleBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subtitle: { flexShrink: 1 },
  titleAction: { position: 'absolute', inset: 0 },
  titlePressed: { backgroundColor: colors.bar, opacity: 1 - opacities.pressed },
  titlesWithoutBack: { paddingLeft: spacing.lg },
}));
