import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Store from 'lucide-react-native/icons/store';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import {
  selectBusinessName,
  selectIsOwner,
  selectUser,
} from '../../redux/session/sessionSelectors.js';
import { useServices } from '../../services/ServicesContext.js';
import { DataControls } from '../shared/account/DataControls.js';
import { ExternalLinkRow } from '../shared/account/ExternalLinkRow.js';
import { ROLE_LABELS } from '../shared/account/roleLabels.js';
import { useBillingPortal } from '../shared/account/useBillingPortal.js';
import { SignOutRow } from './SignOutRow.js';

const SUBSCRIPTION_LABELS = {
  active: 'Subscription active',
  trialing: 'On a trial',
  past_due: 'Payment past due',
};

export function SettingsScreen({ navigation }) {
  const { config } = useServices();
  const user = useSelector(selectUser);
  const isOwner = useSelector(selectIsOwner);
  const businessName = useSelector(selectBusinessName);
  const openBillingPortal = useBillingPortal();

  return (
    <Screen
      title="Settings"
      subtitle={`${ROLE_LABELS[user.role]} · ${businessName}`}
      onBack={navigation.goBack}
    >
      <Card>
        <ListRow
          accessibilityHint="Opens your profile"
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon={KeyRound}
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
      </Card>

      {isOwner && (
        <>
          <SectionHeader title="Business" />
          <Card>
            <ListRow
              icon={Store}
              title="Business details"
              subtitle="Address, logo, terms and sales tax"
              onPress={() => navigation.navigate('BusinessDetails')}
            />
            <ExternalLinkRow
              icon={CreditCard}
              title="Manage billing"
              subtitle={SUBSCRIPTION_LABELS[user.subscriptionStatus]}
              onPress={openBillingPortal}
            />
          </Card>
        </>
      )}

      <DataControls />
      <Text variant="secondary" color="textMuted" align="center">
        Dentwright {config.appVersion}
      </Text>
    </Screen>
  );
}
