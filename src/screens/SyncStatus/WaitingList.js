import { formatCount } from '@dentwright/domain/text/formatCount.js';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectPendingSummaries } from '../../redux/sync/syncSelectors.js';
import { describeRecord } from './describeRecord.js';

const MAX_LISTED_RECORDS = 30;

export function WaitingList({ status: { pendingCount, pendingPhotoCount, failedPhotoCount } }) {
  const records = useSelector((state) => selectPendingSummaries(state, MAX_LISTED_RECORDS));
  const totalCount = pendingCount + pendingPhotoCount + failedPhotoCount;
  if (totalCount === 0) return null;

  return (
    <>
      <SectionHeader title={`Waiting to sync · ${totalCount.toLocaleString('en-US')}`} />
      <Card>
        {failedPhotoCount > 0 && (
          <ListRow
            icon={ImageOff}
            destructive
            title={`${formatCount(failedPhotoCount, 'photo')} not uploaded`}
            subtitle="Sync now tries again. Open a photo on its estimate to see why it failed."
          />
        )}
        {pendingPhotoCount > 0 && (
          <ListRow
            icon={Camera}
            title={formatCount(pendingPhotoCount, 'photo')}
            subtitle="Photos go up after their estimates"
          />
        )}
        {records.map((record) => (
          <ListRow
            key={`${record.kind}/${record.id}`}
            icon={FileText}
            {...describeRecord(record)}
          />
        ))}
        {pendingCount > records.length && (
          <ListRow title={`and ${(pendingCount - records.length).toLocaleString('en-US')} more`} />
        )}
      </Card>
    </>
  );
}
