import { MAX_PHOTOS_PER_PANEL } from '@dentwright/domain/validation/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { selectPhotos } from '../../redux/photos/photoSelectors.js';
import { AddPhotosRow } from './AddPhotosRow.js';
import { PhotoGrid } from './PhotoGrid.js';
import { usePhotoSources } from './usePhotoSources.js';

/** `onLeave(action)` must run `action` once the sheet that holds this card has left the screen. */
export function PanelPhotos({ estimateId, panelKey, readOnly, onLeave }) {
  const navigation = useNavigation();
  const sources = usePhotoSources();
  const estimatePhotos = useSelector((state) => selectPhotos(state, estimateId));
  const photos = estimatePhotos.filter((photo) => photo.panelKey === panelKey);
  const target = { estimateId, panelKey };
  const openScreen = (name, params) => onLeave(() => navigation.navigate(name, params));

  if (readOnly && photos.length === 0) return null;
  return (
    <Card>
      <AddPhotosRow
        title="Photos"
        subtitle={photos.length > 0 ? `${photos.length} of ${MAX_PHOTOS_PER_PANEL}` : null}
        sources={sources}
        readOnly={readOnly}
        isFull={photos.length >= MAX_PHOTOS_PER_PANEL}
        onOpenCamera={() => openScreen('Camera', target)}
        onOpenLibrary={() => sources.pickPhotos(target)}
      />
      {photos.length > 0 && (
        <PhotoGrid
          estimateId={estimateId}
          photos={photos}
          onOpen={(photoId) => openScreen('PhotoViewer', { ...target, photoId })}
        />
      )}
    </Card>
  );
}
