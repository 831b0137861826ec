import CreditCard from 'lucide-react-native/icons/credit-card';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { selectIsOwner, selectUser } from '../../redux/session/sessionSelectors.js';
import { restoreSubscription } from '../../redux/session/sessionThunks.js';
import { DataControls } from '../shared/account/DataControls.js';
import { useBillingPortal } from '../shared/account/useBillingPortal.js';
import { useSignOut } from '../shared/account/useSignOut.js';
import { RequestError } from '../shared/requests/RequestError.js';
import { useServerRequest } from '../shared/requests/useServerRequest.js';

const SUBSCRIPTION_REQUIRED = {
  screenTitle: 'Welcome to Dentwright',
  icon: CreditCard,
  title: 'Subscription required',
  message:
    'Your account is ready. Subscribe in the billing portal, then come back to write your first estimate.',
  restoreLabel: "I've subscribed",
};

const SIGNED_OUT_NOTICE = {
  screenTitle: 'Signed out',
  icon: LockKeyhole,
  title: "Your team's subscription is inactive",
  message:
    'Nothing is lost. Work that had not synced stays on this phone and uploads after renewal.',
  restoreLabel: "I've renewed",
};

/** Subscription required for a business that never subscribed; the Signed-out notice after a lapse. */
export function SubscriptionNoticeScreen() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const isOwner = useSelector(selectIsOwner);
  const signOut = useSignOut();
  const openBillingPortal = useBillingPortal();
  const restore = useServerRequest(() => dispatch(restoreSubscription()));
  const notice = user.hasSubscribed ? SIGNED_OUT_NOTICE : SUBSCRIPTION_REQUIRED;
  const isStillInactive = restore.data === false && !restore.isBusy && !restore.error;

  return (
    <Screen
      title={notice.screenTitle}
      subtitle={user.businessName}
      onBack={signOut}
      backLabel="Back to sign-in"
      footer={
        <>
          <RequestError request={restore} />
          {isStillInactive && (
            <Banner title="Not active yet" message="A payment can take a minute to reach us." />
          )}
          <Button
            label={isOwner ? notice.restoreLabel : 'Check again'}
            variant={isOwner ? 'secondary' : 'primary'}
            onPress={restore.run}
          />
          {isOwner && <Button label="Manage billing" onPress={openBillingPortal} />}
        </>
      }
    >
      <EmptyState icon={notice.icon} title={notice.title} message={notice.message}>
        {!isOwner && (
          <Text variant="bodyStrong" align="center">
            Ask your account owner to renew
          </Text>
        )}
      </EmptyState>
      <DataControls />
    </Screen>
  );
}
