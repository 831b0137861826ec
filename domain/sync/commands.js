import { approveEstimateCommand } from '../approvals/approveEstimate.js';
import { reopenEstimateCommand } from '../approvals/reopenEstimate.js';
import { reassignEstimateCommand } from '../estimates/reassignEstimate.js';
import { issueInvoiceCommand } from '../invoices/issueInvoice.js';
import {
  recordPaymentCommand,
  reversePaymentCommand,
  transferCreditCommand,
  writeOffBalanceCommand,
} from '../invoices/paymentCommands.js';
import { voidInvoiceCommand } from '../invoices/voidInvoice.js';
import { correctPayCommand } from '../pay/correctPay.js';

/** Every command by its change type, each as `{payloadSchema, execute(context, payload)}`. */
export const COMMANDS = {
  approveEstimate: approveEstimateCommand,
  reopenEstimate: reopenEstimateCommand,
  reassignEstimate: reassignEstimateCommand,
  issueInvoice: issueInvoiceCommand,
  voidInvoice: voidInvoiceCommand,
  recordPayment: recordPaymentCommand,
  reversePayment: reversePaymentCommand,
  writeOffBalance: writeOffBalanceCommand,
  transferCredit: transferCreditCommand,
  correctPay: correctPayCommand,
};
