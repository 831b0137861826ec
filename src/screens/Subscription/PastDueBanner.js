import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { selectIsOwner, selectUser } from '../../redux/session/sessionSelectors.js';
import { useBillingPortal } from '../shared/account/useBillingPortal.js';
import { formatMonthDay } from '../shared/dates/formatMonthDay.js';

/** Warns the owner during the grace period of a missed payment, and renders nothing otherwise. */
export function PastDueBanner() {
  const { graceEndsAt } = useSelector(selectUser);
  const isOwner = useSelector(selectIsOwner);
  const openBillingPortal = useBillingPortal();
  if (!isOwner || !graceEndsAt) return null;

  return (
    <Banner
      tone="warning"
      title="Your payment is past due"
      message={`Pay before ${formatMonthDay(graceEndsAt)} so that you and your team stay signed in.`}
      actionLabel="Manage billing"
      onAction={openBillingPortal}
    />
  );
}
