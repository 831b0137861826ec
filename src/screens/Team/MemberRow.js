import Mail from 'lucide-react-native/icons/mail';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar.js';
import { Chip } from '../../components/Chip.js';
import { ListRow } from '../../components/ListRow.js';
import { selectPayeeLookup } from '../../redux/pay/paySelectors.js';
import { useServices } from '../../services/ServicesContext.js';
import { ROLE_LABELS } from '../shared/account/roleLabels.js';
import { formatMonthDay } from '../shared/dates/formatMonthDay.js';

export function MemberRow({ member, onSelect }) {
  const isOwner = member.role === 'owner';
  const isInvited = member.status === 'invited';
  const hasPayPercent = useSelector(
    (state) => selectPayeeLookup(state)(member.userId).pct !== null,
  );
  const needsPayPercent = !isOwner && member.status === 'active' && !hasPayPercent;
  const title = member.name || member.email;

  return (
    <ListRow
      leading={<Avatar name={title} icon={isInvited ? Mail : undefined} />}
      title={title}
      subtitle={member.name && member.email}
      trailing={isOwner && <Chip label={ROLE_LABELS.owner} tone="accent" />}
      onPress={isOwner ? undefined : () => onSelect(member)}
    >
      {isInvited && <InvitationChip expiresAt={member.invitationExpiresAt} />}
      {needsPayPercent && <Chip label="No pay percent set" tone="accent" />}
    </ListRow>
  );
}

function InvitationChip({ expiresAt }) {
  const { clock } = useServices();
  const isValid = Boolean(expiresAt) && Date.parse(expiresAt) > clock.now();
  if (!isValid) return <Chip label="Code expired" tone="danger" />;
  return <Chip label={`Code valid until ${formatMonthDay(expiresAt)}`} />;
}
