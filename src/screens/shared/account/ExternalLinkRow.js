import ExternalLink from 'lucide-react-native/icons/external-link';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/ListRow.js';
import { useTheme } from '../../../components/theme/useTheme.js';
import { useGuardedPress } from '../../../components/useGuardedPress.js';

/** A row that leaves the app. It shows progress while `onPress` asks the server for the address. */
export function ExternalLinkRow({ onPress, ...rowProps }) {
  const { colors, sizes } = useTheme();
  const { handlePress, isPending } = useGuardedPress(onPress);
  return (
    <ListRow
      aria-busy={isPending}
      chevron={false}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.action} />
        ) : (
          <ExternalLink color={colors.outline} size={sizes.iconSm} />
        )
      }
      onPress={handlePress}
      {...rowProps}
    />
  );
}
