import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useTheme } from '../../components/theme/useTheme.js';
import { selectSyncStatus } from '../../redux/sync/syncSelectors.js';
import { useFocusedSelector } from '../shared/records/useFocusedSelector.js';
import { describeStatusLine } from './describeSyncStatus.js';
import { STATUS_ICONS } from './statusIcons.js';

/** The subtitle of the Estimates title bar. It opens the Sync screen. */
export function SyncStatusLine() {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const navigation = useNavigation();
  const { icon, line } = describeStatusLine(useFocusedSelector(selectSyncStatus));
  const Icon = STATUS_ICONS[icon];
  const isAlert = icon === 'alert';
  const color = isAlert ? 'onBar' : 'onBarMuted';

  return (
    <Pressable
      role="button"
      aria-label={`Sync status: ${line}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <Icon color={colors[color]} size={sizes.iconSm} />
      <Text
        variant={isAlert ? 'label' : 'secondary'}
        color={color}
        numberOfLines={2}
        style={styles.text}
      >
        {line}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ opacities, spacing }) => ({
  // The padding makes a full touch target, and the margins keep the line in its place.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    marginTop: -spacing.xl,
    paddingBottom: spacing.sm,
    marginBottom: -spacing.sm,
  },
  text: { flex: 1 },
  pressed: { opacity: opacities.pressed },
}));
