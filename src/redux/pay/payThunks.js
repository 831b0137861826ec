import {
  getPayStatementName,
  renderPayStatementDocument,
} from '@dentwright/domain/documents/pay/payStatementDocument.js';
import { HOST_PAYEE_ID } from '@dentwright/domain/pay/payKinds.js';
import { sharePdf } from '../documents/sharePdf.js';
import { editRecord, loadRecords, runCommand } from '../records/recordThunks.js';
import { editSettings } from '../settings/editSettings.js';
import { getBusinessToday } from '../settings/getBusinessToday.js';
import { selectSettings } from '../settings/settingsSelectors.js';

/** Sets a member's pay percent, or the host shop's default cut. */
export function setPayRate({ payeeId, pct }) {
  return payeeId === HOST_PAYEE_ID
    ? editSettings({ hostCutPct: pct })
    : editRecord({ kind: 'payPlan', id: payeeId, patch: { payPct: pct } });
}

/** A job that is wholly its author's is saved without shares, so that its pay follows a hand-over. */
export function setPaySplit(estimate, { shares, hostCutPct }) {
  const isAuthorAlone = shares.length === 1 && shares[0].userId === estimate.authorId;
  const patch = { shares: isAuthorAlone ? null : shares, hostCutPct };
  return editRecord({ kind: 'paySplit', id: estimate.id, patch });
}

/** `correction` is `{invoiceId, payeeId, shareCents, reason}`. It is dated today. */
export function correctPay(correction) {
  return async (dispatch) => {
    const payload = { ...correction, date: dispatch(getBusinessToday()) };
    await dispatch(runCommand({ type: 'correctPay', payload }));
  };
}

export function sharePayStatementPdf({ statement, payeeName }) {
  return async (dispatch, getState) => {
    const ids = statement.lines.map(({ row }) => row.id);
    const payEntries = await dispatch(loadRecords({ kind: 'payEntry', ids }));
    const html = renderPayStatementDocument({
      statement,
      payeeName,
      jobsByEntryId: new Map(payEntries.map(({ id, jobs }) => [id, jobs])),
      settings: selectSettings(getState()),
    });
    await dispatch(sharePdf({ html, name: getPayStatementName({ statement, payeeName }) }));
  };
}
