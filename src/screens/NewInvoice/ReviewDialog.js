import { getPendingSupplementNumber } from '@dentwright/domain/approvals/approvals.js';
import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { previewInvoiceTotal } from '@dentwright/domain/invoices/billableEstimates.js';
import { getBilledCents, getUnbilledCents } from '@dentwright/domain/invoices/billings.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getTotalWithTaxCents } from '@dentwright/domain/pricing/totalWithTax.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListRow } from '../../components/ListRow.js';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard.js';
import { describeVehicleIds } from '../Invoice/describeVehicleIds.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';
import {
  buildSupplementQuestion,
  buildUnpricedQuestion,
  FINALITY_MESSAGE,
} from './invoiceQuestions.js';

function describeTotal({ items, currentPriceEstimateIds }, customerName) {
  const { totalCents, taxCents } = previewInvoiceTotal(items, currentPriceEstimateIds);
  const draftCount = items.filter(({ estimate }) => estimate.status === 'draft').length;
  const sentences = [
    `This bills ${customerName} for ${formatCount(items.length, 'vehicle')}.`,
    taxCents > 0 && `It includes ${formatCents(taxCents)} of sales tax.`,
    draftCount > 0 && `It also approves ${formatCount(draftCount, 'draft')}.`,
    FINALITY_MESSAGE,
  ];
  return { title: `Invoice ${formatCents(totalCents)}?`, message: joinParts(sentences, ' ') };
}

/** Asks the questions of `review`. `onIssued` gets `onIssue`'s result once the dialog has closed. */
export function ReviewDialog({ review, customerName, onIssue, onIssued }) {
  const navigation = useNavigation();
  const afterClosingRef = useRef(null);
  const { name, item } = review.question;

  function closeDialog(afterClosing) {
    afterClosingRef.current = afterClosing;
    review.endReview();
  }

  async function issueInvoice() {
    try {
      const identity = await onIssue();
      closeDialog(() => onIssued(identity));
    } catch (error) {
      closeDialog(() => showErrorToast(error));
    }
  }

  const questionBuilders = {
    unpriced: ({ estimate: { id, bodyStyle }, priced }) =>
      buildUnpricedQuestion({
        priced,
        bodyStyle,
        onPrice: (panelKey) =>
          closeDialog(() => navigation.navigate('Diagram', { estimateId: id, panelKey })),
        onLeaveOut: (panelKeys) =>
          review
            .leaveOutPanels(id, panelKeys)
            .catch((error) => closeDialog(() => showErrorToast(error))),
      }),
    supplement: ({ estimate, priced }) =>
      buildSupplementQuestion({
        supplementNumber: getPendingSupplementNumber(estimate, priced),
        approvedCents: getUnbilledCents(estimate),
        currentCents: getTotalWithTaxCents(priced) - getBilledCents(estimate),
        onChoose: (billsSupplement) => review.chooseAmount(estimate.id, billsSupplement),
      }),
    total: () => ({
      ...describeTotal(review, customerName),
      confirmLabel: 'Issue invoice',
      onConfirm: issueInvoice,
    }),
  };

  const question = questionBuilders[name]?.(item);
  // One guard for both buttons, because the next question appears under the finger.
  const answerQuestion = useDoubleTapGuard((answer) => answer());

  return (
    <ConfirmDialog
      visible={name !== null}
      onCancel={() => closeDialog(null)}
      onClosed={() => afterClosingRef.current?.()}
      {...question}
      onConfirm={() => answerQuestion(question.onConfirm)}
      onSecondary={() => answerQuestion(question.onSecondary)}
    >
      {item && (
        <Card>
          <ListRow
            title={formatVehicle(item.estimate)}
            subtitle={joinParts([item.estimate.number, describeVehicleIds(item.estimate)])}
          />
        </Card>
      )}
    </ConfirmDialog>
  );
}
