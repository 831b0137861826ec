import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { selectUploadErrorMessage } from '../../redux/photos/photoSelectors.js';
import { retryPhotoUpload } from '../../redux/photos/photoThunks.js';

export function UploadFailureBanner({ estimateId, photoId }) {
  const dispatch = useDispatch();
  const errorMessage = useSelector((state) =>
    selectUploadErrorMessage(state, { estimateId, photoId }),
  );

  if (!errorMessage) return null;
  return (
    <Banner
      tone="error"
      title="This photo did not upload"
      message={errorMessage}
      actionLabel="Retry"
      onAction={() => dispatch(retryPhotoUpload({ estimateId, photoId }))}
    />
  );
}
