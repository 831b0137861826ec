import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { selectRecord } from '../../redux/records/recordSelectors.js';
import { syncNow } from '../../redux/sync/syncThunks.js';
import { BusinessDetailsForm } from './BusinessDetailsForm.js';

export function BusinessDetailsScreen({ navigation }) {
  const dispatch = useDispatch();
  const settings = useSelector((state) => selectRecord(state, 'settings', SETTINGS_ID));
  if (settings) return <BusinessDetailsForm settings={settings} onBack={navigation.goBack} />;

  return (
    <Screen title="Business details" onBack={navigation.goBack}>
      <EmptyState
        icon={CloudDownload}
        title="Not on this phone yet"
        message="Your business details arrive with the first sync."
        actionLabel="Sync now"
        onAction={() => dispatch(syncNow())}
      />
    </Screen>
  );
}
