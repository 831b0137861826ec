import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListRow } from '../../components/ListRow.js';
import { selectUnsyncedCount } from '../../redux/sync/syncSelectors.js';
import { useSignOut } from '../shared/account/useSignOut.js';

function describeConsequence(unsyncedCount) {
  if (unsyncedCount === 0)
    return 'All your work is synced. You will need a connection to sign in again.';
  const subject = unsyncedCount === 1 ? '1 item has' : `${unsyncedCount} items have`;
  return `${subject} not synced yet. Unsynced work stays on this phone, and uploads when you sign in here again.`;
}

/** Always asks first: out of signal range, a sign-out cannot be undone. */
export function SignOutRow() {
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Sign out?"
        message={describeConsequence(unsyncedCount)}
        confirmLabel="Sign out"
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
