import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState.js';
import { Screen } from '../../../components/Screen.js';
import { syncNow } from '../../../redux/sync/syncThunks.js';

/** `subject` is a plural noun, such as "prices". */
export function NotDownloadedScreen({ title, subject }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <EmptyState
        icon={CloudDownload}
        title="Not on this phone yet"
        message={`Your ${subject} arrive with the first sync.`}
        actionLabel="Sync now"
        onAction={() => dispatch(syncNow())}
      />
    </Screen>
  );
}
