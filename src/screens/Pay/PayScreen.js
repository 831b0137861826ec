import { useSelector } from 'react-redux';
import { selectIsOwner, selectUser } from '../../redux/session/sessionSelectors.js';
import { PayStatement } from '../PayStatement/PayStatement.js';
import { CompleteIndexes } from '../shared/records/CompleteIndexes.js';
import { TeamPay } from './TeamPay.js';

export function PayScreen() {
  const isOwner = useSelector(selectIsOwner);
  const userId = useSelector((state) => selectUser(state)?.id);
  return (
    <CompleteIndexes kinds={['invoice', 'payEntry']} title="Pay">
      {isOwner ? <TeamPay /> : <PayStatement title="Pay" payeeId={userId} />}
    </CompleteIndexes>
  );
}
