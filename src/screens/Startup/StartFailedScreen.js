import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { selectStartFailure } from '../../redux/session/sessionSelectors.js';
import { restoreSession } from '../../redux/session/sessionThunks.js';
import { useSignOut } from '../shared/account/useSignOut.js';

const NOTICES = {
  storage: {
    icon: HardDrive,
    title: "Couldn't open your saved work",
    message: 'Nothing has been deleted. Check that this phone has free storage, then try again.',
  },
  connection: {
    icon: CloudOff,
    title: 'No connection',
    message:
      'Dentwright needs to reach the server once to set up this phone. After that it works offline.',
  },
  storeVersion: {
    icon: CircleArrowUp,
    title: 'Update Dentwright',
    message:
      'Your work was saved by a newer version of the app. It is all still here, and opens after you update.',
  },
};

export function StartFailedScreen() {
  const dispatch = useDispatch();
  const reason = useSelector(selectStartFailure);
  const signOut = useSignOut();

  return (
    <Screen
      title="Dentwright"
      footer={
        <>
          <Button label="Back to sign-in" variant="plain" onPress={signOut} />
          <Button label="Retry" onPress={() => dispatch(restoreSession())} />
        </>
      }
    >
      <EmptyState {...NOTICES[reason]} />
    </Screen>
  );
}
