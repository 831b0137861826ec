import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { syncNow } from '../../redux/sync/syncThunks.js';

export function PricesUnavailableScreen({ title }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <EmptyState
        icon={CloudDownload}
        title="These prices are not on this phone yet"
        message="They download as soon as there is a connection."
        actionLabel="Retry"
        onAction={() => dispatch(syncNow())}
      />
    </Screen>
  );
}
