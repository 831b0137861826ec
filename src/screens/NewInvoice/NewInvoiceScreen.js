import { getBillableCents } from '@dentwright/domain/invoices/billableEstimates.js';
import { createInvoiceFormSchema } from '@dentwright/domain/invoices/invoiceFormSchemas.js';
import { isInvoicePoRequired } from '@dentwright/domain/invoices/terms.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { MAX_INVOICE_VEHICLES } from '@dentwright/domain/validation/limits.js';
import Receipt from 'lucide-react-native/icons/receipt';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AmountRow } from '../../components/AmountRow.js';
import { Button } from '../../components/Button.js';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useZodForm } from '../../components/form/useZodForm.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { showToast } from '../../components/toast/showToast.js';
import { selectSavedCustomer } from '../../redux/customers/selectSavedCustomer.js';
import { issueInvoice } from '../../redux/invoices/invoiceThunks.js';
import { useLocalDayStart } from '../shared/dates/useLocalDayStart.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import { useDiscardGuard } from '../shared/forms/useDiscardGuard.js';
import { EstimateOption } from './EstimateOption.js';
import { ReviewDialog } from './ReviewDialog.js';
import { TermsFields } from './TermsFields.js';
import { useEstimateSelection } from './useEstimateSelection.js';
import { useInvoiceReview } from './useInvoiceReview.js';

function findSelectionError(vehicleCount) {
  if (vehicleCount === 0) return 'Choose at least one vehicle';
  return vehicleCount > MAX_INVOICE_VEHICLES
    ? `An invoice holds up to ${MAX_INVOICE_VEHICLES} vehicles`
    : null;
}

/**
 * Takes `{customerId, customerName}`, and the parameters of `isPreselected`. A reissue adds the void
 * invoice's `reissueOfId`, `termsDays` and `poNumber`.
 */
export function NewInvoiceScreen({ navigation, route }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const today = useLocalDayStart();
  const listRef = useRef(null);
  // Done on a diagram that was opened from here returns with other parameters.
  const [params] = useState(route.params);
  const customer = useSelector((state) => selectSavedCustomer(state, params));
  const customerName = customer?.name ?? params.customerName;
  const { rows, selectedRows, declinedCount, isSelected, selectRows } = useEstimateSelection(
    { ...params, customerId: customer?.id ?? params.customerId },
    today,
  );
  const review = useInvoiceReview();
  const isPoRequired = isInvoicePoRequired(customer, selectedRows);
  const form = useZodForm(createInvoiceFormSchema({ isPoRequired }), {
    defaultValues: {
      termsDays: params.termsDays ?? customer?.termsDays ?? 0,
      poNumber: params.poNumber ?? '',
    },
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  function submitSelection() {
    const message = findSelectionError(selectedRows.length);
    if (message) return showToast({ tone: 'error', message });
    const submit = form.handleSubmit(
      () => review.startReview(selectedRows.map(({ id }) => id)),
      () => listRef.current.scrollToOffset({ offset: 0, animated: false }),
    );
    return submit().catch(showErrorToast);
  }

  function issueReviewedInvoice() {
    const { termsDays, poNumber } = form.getValues();
    return dispatch(
      issueInvoice({
        estimates: review.items.map(({ estimate }) => estimate),
        currentPriceEstimateIds: review.currentPriceEstimateIds,
        customer,
        termsDays,
        poNumber: poNumber.trim(),
        reissueOfId: params.reissueOfId,
      }),
    );
  }

  function openInvoice({ invoiceId }) {
    discardGuard.allowLeaving();
    navigation.replace('Invoice', { invoiceId, isNew: true });
  }

  const selectedCents = selectedRows.reduce((sum, row) => sum + getBillableCents(row), 0);
  const hasRows = rows.length > 0;
  const isAllSelected = selectedRows.length === rows.length;
  return (
    <Screen
      title="New invoice"
      subtitle={customerName}
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      toolbar={
        hasRows && (
          <AmountRow
            variant="bodyStrong"
            amountVariant="title"
            label={`${formatCount(selectedRows.length, 'vehicle')}, before tax`}
            amount={formatCents(selectedCents)}
          />
        )
      }
      footer={hasRows && <Button label="Create invoice" icon={Receipt} onPress={submitSelection} />}
    >
      <CardList
        ref={listRef}
        data={rows}
        renderRow={(row) => (
          <EstimateOption
            row={row}
            today={today}
            isSelected={isSelected(row)}
            onSelect={selectRows}
          />
        )}
        header={
          hasRows && (
            <>
              <TermsFields form={form} isPoRequired={isPoRequired} />
              <SectionHeader
                title="Vehicles to invoice"
                action={
                  <Button
                    compact
                    variant="plain"
                    label={isAllSelected ? 'Select none' : 'Select all'}
                    onPress={() => selectRows(rows, !isAllSelected)}
                  />
                }
              />
            </>
          )
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          declinedCount > 0 && (
            <Text variant="secondary" color="textMuted" align="center" style={styles.footnote}>
              {`${formatCount(declinedCount, 'declined estimate is', 'declined estimates are')} left off.`}
            </Text>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={Receipt}
            title="Nothing left to invoice"
            message="This customer has no draft or approved estimates."
          />
        }
      />
      <ReviewDialog
        review={review}
        customerName={customerName}
        onIssue={issueReviewedInvoice}
        onIssued={openInvoice}
      />
      {discardGuard.dialog}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.xs },
  footnote: { paddingTop: spacing.md },
}));
