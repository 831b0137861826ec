import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { selectVoidNotices } from '../../redux/invoices/invoiceSelectors.js';
import { CONFLICT_TEXTS } from '../Invoice/conflictTexts.js';
import { useBusinessToday } from '../shared/dates/useBusinessToday.js';

/** Announces the newest invoice that was kept as void. The next shows once that one is dismissed. */
export const VoidNoticeBanner = memo(function VoidNoticeBanner() {
  const navigation = useNavigation();
  const today = useBusinessToday();
  const [row, ...otherRows] = useSelector((state) => selectVoidNotices(state, today));

  if (!row) return null;
  const subject =
    otherRows.length > 0 ? `${row.number} and ${otherRows.length} more are` : `${row.number} is`;
  return (
    <Banner
      tone="warning"
      title={`Invoice ${subject} void`}
      message={`${CONFLICT_TEXTS[row.voidCause].explanation} Tell ${row.customerName} not to pay it.`}
      actionLabel="Review invoice"
      onAction={() => navigation.navigate('Invoice', { invoiceId: row.id })}
    />
  );
});
