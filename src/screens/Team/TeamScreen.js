import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { selectBusinessName } from '../../redux/session/sessionSelectors.js';
import { syncNow } from '../../redux/sync/syncThunks.js';
import { listMembers } from '../../services/api/accountApi.js';
import { useServices } from '../../services/ServicesContext.js';
import { describeRequestError } from '../shared/errors/describeRequestError.js';
import { RequestError } from '../shared/requests/RequestError.js';
import { useServerQuery } from '../shared/requests/useServerQuery.js';
import { InviteSheet } from './InviteSheet.js';
import { MemberActions } from './MemberActions.js';
import { MemberList } from './MemberList.js';

export function TeamScreen({ navigation }) {
  const dispatch = useDispatch();
  const { api } = useServices();
  const businessName = useSelector(selectBusinessName);
  const query = useServerQuery(() => listMembers(api));
  const [isInviting, setIsInviting] = useState(false);
  const [selectedMember, setSelectedMember] = useState(null);

  function reloadMembers() {
    // Hand-over and pay read the synced member records.
    dispatch(syncNow());
    return query.run();
  }

  function renderContent() {
    if (query.data)
      return (
        <MemberList members={query.data} onSelect={setSelectedMember} onRefresh={reloadMembers} />
      );
    if (!query.error) return <LoadingState label="Loading your team" />;
    const { title, message, isOffline } = describeRequestError(query.error);
    return (
      <ErrorState
        icon={isOffline ? CloudOff : undefined}
        title={title}
        message={message}
        onRetry={query.retry}
      />
    );
  }

  return (
    <Screen
      title="Team"
      subtitle={businessName}
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      footer={
        <>
          {query.data && <RequestError request={query} />}
          <Button label="Invite a technician" icon={UserPlus} onPress={() => setIsInviting(true)} />
        </>
      }
    >
      {renderContent()}
      <InviteSheet
        visible={isInviting}
        onClose={() => setIsInviting(false)}
        onInvited={reloadMembers}
      />
      <MemberActions
        member={selectedMember}
        onClose={() => setSelectedMember(null)}
        onChanged={reloadMembers}
      />
    </Screen>
  );
}
