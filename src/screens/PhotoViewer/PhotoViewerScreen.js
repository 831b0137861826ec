import { canEditEstimate } from '@dentwright/domain/estimates/status.js';
import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { showUndoToast } from '../../components/toast/showToast.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectPhotos, selectUploadState } from '../../redux/photos/photoSelectors.js';
import { setPhotoRemoved } from '../../redux/photos/photoThunks.js';
import { selectActor } from '../../redux/records/recordSelectors.js';
import { UPLOAD_STATE_DISPLAY } from '../Photos/uploadStateDisplay.js';
import { withErrorToast } from '../shared/errors/withErrorToast.js';
import { FullPhoto } from './FullPhoto.js';
import { UploadFailureBanner } from './UploadFailureBanner.js';

function selectCanEditEstimate(state, estimateId) {
  const estimate = selectEstimate(state, estimateId);
  return Boolean(estimate) && canEditEstimate(selectActor(state), estimate);
}

function PhotoPager({ estimateId, photos, initialPhotoId, onBack }) {
  const dispatch = useDispatch();
  const [requestedIndex, setRequestedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhotoId),
  );
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  const photo = photos[index];
  const photoReference = { estimateId, photoId: photo.id };
  const uploadState = useSelector((state) => selectUploadState(state, photoReference));
  const canRemove = useSelector((state) => selectCanEditEstimate(state, estimateId));
  const positionText = `${index + 1} of ${photos.length}`;
  useAnnouncement(positionText);

  const moveBy = (step) => setRequestedIndex(index + step);
  const setRemoved = withErrorToast((removed) =>
    dispatch(setPhotoRemoved({ ...photoReference, removed })),
  );

  const removePhoto = useDoubleTapGuard(async () => {
    if (await setRemoved(true)) showUndoToast('Photo removed', () => setRemoved(false));
  });

  return (
    <Screen
      title={photo.caption}
      subtitle={`${format(photo.takenAt, 'MMM d, h:mm a')} · ${UPLOAD_STATE_DISPLAY[uploadState].label}`}
      onBack={onBack}
      scroll={false}
      padded={false}
      fullWidth
      actions={
        canRemove && (
          <IconButton icon={Trash2} label="Remove photo" variant="onBar" onPress={removePhoto} />
        )
      }
      footerTone="bar"
      footer={
        <>
          <UploadFailureBanner {...photoReference} />
          <Row justify="space-between">
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              variant="onBarFilled"
              disabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <Text variant="bodyStrong" color="onBar" tabular>
              {positionText}
            </Text>
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              variant="onBarFilled"
              disabled={index === photos.length - 1}
              onPress={() => moveBy(1)}
            />
          </Row>
        </>
      }
    >
      <FullPhoto key={photo.id} estimateId={estimateId} photo={photo} onSwipe={moveBy} />
    </Screen>
  );
}

/**
 * Shows the photos of the panel `panelKey` or, without one, of the whole estimate. The screen beneath
 * holds the estimate open.
 */
export function PhotoViewerScreen({ navigation, route }) {
  const { estimateId, panelKey, photoId } = route.params;
  const estimatePhotos = useSelector((state) => selectPhotos(state, estimateId));
  const photos = estimatePhotos.filter((photo) => !panelKey || photo.panelKey === panelKey);
  const isEmpty = photos.length === 0;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (isEmpty) return <Screen title="Photos" onBack={navigation.goBack} />;
  return (
    <PhotoPager
      estimateId={estimateId}
      photos={photos}
      initialPhotoId={photoId}
      onBack={navigation.goBack}
    />
  );
}
