import {
  listOpenSubjects,
  VEHICLE_SUBJECT_LABELS,
} from '@dentwright/domain/photos/vehicleSubjects.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { MenuSheet } from '../../components/MenuSheet.js';
import { selectPhotos } from '../../redux/photos/photoSelectors.js';
import { AddPhotosRow } from './AddPhotosRow.js';
import { PhotoGrid } from './PhotoGrid.js';
import { usePhotoSources } from './usePhotoSources.js';

/** Adds photos of the whole vehicle, and shows them with the panels' photos in the PDF's order. */
export function VehiclePhotos({ estimateId, readOnly }) {
  const navigation = useNavigation();
  const sources = usePhotoSources();
  const photos = useSelector((state) => selectPhotos(state, estimateId));
  const [isChoosingSubject, setIsChoosingSubject] = useState(false);

  if (readOnly && photos.length === 0)
    return <EmptyState title="No photos" message="This estimate was invoiced without photos." />;
  return (
    <>
      <Card>
        {!readOnly && (
          <AddPhotosRow
            title="Add photos"
            subtitle="Four corners, VIN, odometer, prior damage"
            sources={sources}
            onOpenCamera={() => navigation.navigate('Camera', { estimateId })}
            onOpenLibrary={() => setIsChoosingSubject(true)}
          />
        )}
        {photos.length > 0 && (
          <PhotoGrid
            estimateId={estimateId}
            photos={photos}
            showsCaptions
            onOpen={(photoId) => navigation.navigate('PhotoViewer', { estimateId, photoId })}
          />
        )}
      </Card>
      <MenuSheet
        visible={isChoosingSubject}
        title="What does the photo show?"
        items={listOpenSubjects(photos).map((subject) => ({
          label: VEHICLE_SUBJECT_LABELS[subject],
          onPress: () => sources.pickPhotos({ estimateId, subject }),
        }))}
        onClose={() => setIsChoosingSubject(false)}
      />
    </>
  );
}
