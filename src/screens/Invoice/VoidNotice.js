import { formatDate } from '@dentwright/domain/dates/formatDate.js';
import { isBillable } from '@dentwright/domain/invoices/billableEstimates.js';
import { getInvoiceCustomer } from '@dentwright/domain/invoices/invoiceKind.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { selectEstimateRows } from '../../redux/estimates/estimateSelectors.js';
import { selectInvoiceRow, selectVoidNotices } from '../../redux/invoices/invoiceSelectors.js';
import { dismissVoidNotice } from '../../redux/invoices/invoiceThunks.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { useCustomerRows } from '../shared/records/useCustomerRows.js';
import { CONFLICT_TEXTS } from './conflictTexts.js';

function listReissuableIds({ vehicles, conflictEstimateIds = [] }, estimateRows) {
  const billableIds = new Set(estimateRows.filter(isBillable).map(({ id }) => id));
  return vehicles
    .map(({ estimateId }) => estimateId)
    .filter((id) => billableIds.has(id) && !conflictEstimateIds.includes(id));
}

/** Says why an invoice is void, and leads to its reissue or offers to make one. */
export function VoidNotice({ invoice, today }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, termsDays, poNumber, reissuedAsId, reissuedAsNumber } = invoice;
  const customer = getInvoiceCustomer(invoice);
  const estimateIds = listReissuableIds(invoice, useCustomerRows(selectEstimateRows, customer));
  const canOpenReissue = useSelector((state) => Boolean(selectInvoiceRow(state, reissuedAsId)));
  const isAnnounced = useSelector((state) =>
    selectVoidNotices(state, today).some((row) => row.id === id),
  );
  const canReissue = !reissuedAsId && estimateIds.length > 0;
  const conflict = CONFLICT_TEXTS[invoice.voidCause];

  const startReissue = () =>
    navigation.replace('NewInvoice', {
      ...customer,
      estimateIds,
      termsDays,
      poNumber,
      reissueOfId: id,
    });

  return (
    <Banner
      tone={conflict ? 'warning' : 'info'}
      icon={Ban}
      title={
        conflict ? 'This invoice was kept as void' : `Voided on ${formatDate(invoice.voidDate)}`
      }
      message={joinParts(
        [
          conflict?.explanation ?? invoice.voidReason,
          reissuedAsId && `Invoice ${reissuedAsNumber} replaces it.`,
        ],
        '\n',
      )}
    >
      {(canOpenReissue || canReissue || isAnnounced) && (
        <Row wrap style={styles.actions}>
          {canOpenReissue && (
            <Button
              compact
              variant="secondary"
              label={`Open ${reissuedAsNumber}`}
              onPress={() => navigation.push('Invoice', { invoiceId: reissuedAsId })}
            />
          )}
          {canReissue && (
            <Button
              compact
              label={estimateIds.length < invoice.vehicles.length ? 'Reissue the rest' : 'Reissue'}
              onPress={startReissue}
            />
          )}
          {isAnnounced && (
            <Button
              compact
              variant="secondary"
              label="Dismiss"
              onPress={() => dispatch(dismissVoidNotice(id)).catch(showErrorToast)}
            />
          )}
        </Row>
      )}
    </Banner>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ actions: { marginTop: spacing.sm } }));
