import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { useWatch } from 'react-hook-form';
import { ChoiceChips } from '../../components/ChoiceChips.js';

/** Fills in what the insurer or the customer still owes. `shares` is from `getOutstandingClaimShares`. */
export function ClaimShareField({ form, shares }) {
  const [cents, method] = useWatch({ control: form.control, name: ['cents', 'method'] });
  const centsByPayer = { insurer: shares.insurerCents, customer: shares.customerCents };
  const options = [
    { value: 'insurer', label: `Insurer's ${formatCents(shares.insurerCents)}` },
    { value: 'customer', label: `Customer's ${formatCents(shares.customerCents)}` },
  ].filter(({ value }) => centsByPayer[value] > 0);
  const currentPayer = method === 'insurer' ? 'insurer' : 'customer';

  function applyShare(payer) {
    form.setValue('cents', centsByPayer[payer], { shouldDirty: true, shouldValidate: true });
    if (payer === currentPayer) return;
    form.setValue('method', payer === 'insurer' ? 'insurer' : null, { shouldDirty: true });
    form.clearErrors('method');
  }

  if (options.length === 0) return null;
  return (
    <ChoiceChips
      label="Share of the claim"
      options={options}
      value={cents === centsByPayer[currentPayer] ? currentPayer : null}
      onChange={applyShare}
    />
  );
}
