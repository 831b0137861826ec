import { CompleteIndexes } from '../shared/records/CompleteIndexes.js';
import { PayStatement } from './PayStatement.js';

/** The owner's view of one payee. Takes `{payeeId, period}`. */
export function PayStatementScreen({ route }) {
  const { payeeId, period } = route.params;
  return (
    <CompleteIndexes kinds={['payEntry']} title="Pay statement">
      <PayStatement title="Pay statement" payeeId={payeeId} initialPeriod={period} />
    </CompleteIndexes>
  );
}
