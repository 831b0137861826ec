import { listActiveBillings } from '@dentwright/domain/invoices/billings.js';
import { describeInvoiceState } from '@dentwright/domain/invoices/invoiceState.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Receipt from 'lucide-react-native/icons/receipt';
import Signature from 'lucide-react-native/icons/signature';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Row } from '../../components/Row.js';
import { selectInvoiceRow } from '../../redux/invoices/invoiceSelectors.js';
import { ApprovalRow } from '../History/ApprovalRow.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';

/** A technician does not receive an invoice that also bills a colleague's work. */
function BillingRow({ billing: { id, number, cents, taxCents }, onOpen }) {
  const invoiceRow = useSelector((state) => selectInvoiceRow(state, id));
  const today = useBusinessToday();
  return (
    <ListRow
      icon={Receipt}
      title={`Invoice ${number}`}
      subtitle={invoiceRow && describeInvoiceState(invoiceRow, today)}
      value={formatCents(cents + taxCents)}
      onPress={invoiceRow && (() => onOpen(id))}
    />
  );
}

/** The approvals and invoices on record, or the two ways to ask for an approval. */
export function ApprovalCard({ estimate, version: { approvals }, actions }) {
  const navigation = useNavigation();
  const billings = listActiveBillings(estimate);
  const openCopy = (approvalId) =>
    navigation.navigate('ApprovedCopy', { estimateId: estimate.id, approvalId });

  return (
    <>
      {approvals.length + billings.length > 0 && (
        <Card>
          {approvals.map((approval) => (
            <ApprovalRow
              key={approval.id}
              approval={approval}
              onPress={() => openCopy(approval.id)}
            />
          ))}
          {billings.map((billing) => (
            <BillingRow key={billing.id} billing={billing} onOpen={actions.openInvoice} />
          ))}
        </Card>
      )}
      {approvals.length === 0 && (
        <Row wrap justify="space-evenly">
          <Button
            compact
            variant="plain"
            icon={Signature}
            label="Get signature"
            onPress={actions.requestSignature}
          />
          <Button
            compact
            variant="plain"
            icon={Link}
            label="Send link"
            onPress={actions.sendLink}
          />
        </Row>
      )}
    </>
  );
}
