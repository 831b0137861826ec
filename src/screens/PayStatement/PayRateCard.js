import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';
import { PayRateSheet } from '../shared/pay/PayRateSheet.js';

const OWNER_NOTICES_BY_ROLE = {
  tech: {
    title: 'No pay percent set',
    message: 'Jobs invoiced without a percent earn this technician nothing.',
    actionLabel: 'Set percent',
  },
  owner: {
    title: 'No pay percent set',
    message: 'Your own jobs stay with the business unless you set one.',
    actionLabel: 'Set percent',
  },
  host: {
    title: 'No default cut set',
    message: 'If you work at a shop that takes a part of each job, set its cut here.',
    actionLabel: 'Set cut',
  },
};

const TECHNICIAN_NOTICE = {
  title: 'No pay percent is set for you',
  message:
    'Ask your account owner to set it. Until then, the jobs that you invoice add nothing to your pay here.',
};

/** Shows a payee's percent, or says that there is none. Only the owner can change it. */
export function PayRateCard({ payee }) {
  const isOwner = useSelector(selectIsOwner);
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = isOwner ? () => setIsEditing(true) : undefined;
  const notice = isOwner ? OWNER_NOTICES_BY_ROLE[payee.role] : TECHNICIAN_NOTICE;

  return (
    <>
      {payee.pct === null ? (
        <Banner {...notice} onAction={startEditing} />
      ) : (
        <Card>
          <ListRow
            title={payee.role === 'host' ? 'Default cut' : 'Pay percent'}
            value={`${payee.pct}%`}
            onPress={startEditing}
          />
        </Card>
      )}
      <PayRateSheet payeeId={isEditing ? payee.id : null} onClose={() => setIsEditing(false)} />
    </>
  );
}
