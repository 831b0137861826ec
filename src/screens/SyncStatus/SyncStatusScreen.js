import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/toast/showToast.js';
import { selectSyncStatus } from '../../redux/sync/syncSelectors.js';
import { syncNow } from '../../redux/sync/syncThunks.js';
import { describeSyncProgress } from './describeSyncStatus.js';
import { RefusalList } from './RefusalList.js';
import { StatusCard } from './StatusCard.js';
import { WaitingList } from './WaitingList.js';

export function SyncStatusScreen({ navigation }) {
  const dispatch = useDispatch();
  const store = useStore();
  const status = useSelector(selectSyncStatus);

  // Offline, a sync fails at once and changes nothing on screen, so the press needs an answer.
  async function handleSyncNow() {
    await dispatch(syncNow());
    const newStatus = selectSyncStatus(store.getState());
    if (newStatus.problem) {
      showToast({ message: `${describeSyncProgress(newStatus).title}. Dentwright keeps trying.` });
    }
  }

  return (
    <Screen
      title="Sync"
      onBack={navigation.goBack}
      footer={<Button label="Sync now" icon={RefreshCw} onPress={handleSyncNow} />}
    >
      {status.hasWriteFailure && (
        <Banner
          tone="error"
          title="Can't save on this phone"
          message="Its storage may be full. Free some space, and keep Dentwright open until this message goes away."
        />
      )}
      {status.hasReadFailure && (
        <Banner
          tone="error"
          title="Can't read saved work"
          message="Nothing was deleted, but lists may be incomplete. If this keeps happening, restart the phone."
          actionLabel="Retry"
          onAction={handleSyncNow}
        />
      )}
      {!status.hasWriteFailure && <StatusCard status={status} />}
      <RefusalList />
      <WaitingList status={status} />
    </Screen>
  );
}
