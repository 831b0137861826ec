import { DELETION_RECEIVED_MESSAGE } from '@dentwright/domain/accounts/deletion.js';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { ScrollIntoView } from '../../../components/scrolling/ScrollIntoView.js';
import { showToast } from '../../../components/toast/showToast.js';
import { withdrawDataDeletion } from '../../../redux/session/profileThunks.js';
import { formatMonthDay } from '../dates/formatMonthDay.js';
import { runWithRetryToast } from '../errors/runWithRetryToast.js';

export function DeletionReceipt({ request, isNew }) {
  const dispatch = useDispatch();

  async function withdrawRequest() {
    await dispatch(withdrawDataDeletion());
    showToast({ message: 'Request withdrawn. Nothing will be deleted.' });
  }

  return (
    <ScrollIntoView isEnabled={isNew}>
      <Banner
        title={DELETION_RECEIVED_MESSAGE}
        message={`You can withdraw the request until ${formatMonthDay(request.scheduledFor)}.`}
        actionLabel="Withdraw request"
        onAction={() => runWithRetryToast(withdrawRequest)}
      />
    </ScrollIntoView>
  );
}
