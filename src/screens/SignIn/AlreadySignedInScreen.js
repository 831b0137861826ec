import UserRound from 'lucide-react-native/icons/user-round';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { selectUser } from '../../redux/session/sessionSelectors.js';
import { useSignOut } from '../shared/account/useSignOut.js';
import { useBackToFirstScreen } from '../shared/navigation/useBackToFirstScreen.js';

export function AlreadySignedInScreen() {
  const user = useSelector(selectUser);
  const goBack = useBackToFirstScreen();
  const signOut = useSignOut();

  return (
    <Screen
      title="Dentwright"
      onBack={goBack}
      footer={<Button label="Sign out" onPress={signOut} />}
    >
      <EmptyState
        icon={UserRound}
        title="Sign out to use this link"
        message={`You are signed in as ${user.email}. Sign out, then open the link again. Work that has not synced stays on this phone.`}
      />
    </Screen>
  );
}
