import { getUnbilledCents, listActiveBillings } from '@dentwright/domain/invoices/billings.js';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import Receipt from 'lucide-react-native/icons/receipt';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { SharePdfButton } from '../EstimateLines/SharePdfButton.js';

function getNextAction({ estimate, version: { state, supplementNumber, priced }, actions }) {
  // A technician can neither reopen nor delete an empty estimate that was approved by mistake.
  if (estimate.status === 'draft' && priced.lines.length === 0) {
    return { label: 'Mark dents', icon: Car, onPress: () => actions.openScreen('Diagram') };
  }
  if (state !== 'approved') {
    const label =
      state === 'pending' ? `Mark supplement ${supplementNumber} approved` : 'Mark approved';
    return { label, icon: Check, onPress: actions.markApproved };
  }
  if (estimate.status === 'approved') {
    return { label: 'Mark invoiced', icon: Receipt, onPress: actions.markInvoiced };
  }
  if (getUnbilledCents(estimate) > 0) {
    const isFirstInvoiceVoid = listActiveBillings(estimate).every(
      ({ isSupplement }) => isSupplement,
    );
    const label = isFirstInvoiceVoid
      ? 'Invoice the rest'
      : `Invoice supplement ${supplementNumber}`;
    return { label, icon: Receipt, onPress: actions.markInvoiced };
  }
  const billing = listActiveBillings(estimate)
    .filter(({ id }) => actions.canOpenInvoice(id))
    .pop();
  if (!billing) return null;
  return { label: 'Open invoice', icon: Receipt, onPress: () => actions.openInvoice(billing.id) };
}

export function SummaryFooter({ estimate, version, actions }) {
  const nextAction = getNextAction({ estimate, version, actions });
  const canInvoiceUnapproved = version.state === 'pending' && estimate.status === 'approved';
  return (
    <>
      <Row wrap>
        <SharePdfButton
          estimate={estimate}
          version={version}
          variant={nextAction ? 'secondary' : 'primary'}
          style={styles.grow}
        />
        {canInvoiceUnapproved && (
          <Button
            label="Mark invoiced"
            variant="secondary"
            onPress={actions.markInvoiced}
            style={styles.grow}
          />
        )}
      </Row>
      {nextAction && <Button {...nextAction} />}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
