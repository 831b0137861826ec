import { divideJob } from '@dentwright/domain/pay/divideJob.js';
import { paySplitFormSchema } from '@dentwright/domain/pay/payFormSchemas.js';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectPayeeLookup } from '../../redux/pay/paySelectors.js';

/** Returns how the values in `form` would divide `cents`, or null while they are not valid. */
export function useJobDivision({ form, cents, defaultHostCutPct }) {
  const getPayee = useSelector(selectPayeeLookup);
  const { data: split } = paySplitFormSchema.safeParse(useWatch({ control: form.control }));
  if (!split) return null;

  const hostCutPct = split.hostCutPct ?? defaultHostCutPct;
  const technicians = split.shares.map((share) => ({
    ...share,
    payPct: getPayee(share.userId).pct ?? 0,
  }));
  return { cents, hostCutPct, ...divideJob({ cents, hostCutPct, technicians }) };
}
