import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { usePhotoUri } from '../Photos/usePhotoUri.js';
import { describeRequestError } from '../shared/errors/describeRequestError.js';
import { ZoomArea } from './ZoomArea.js';

const NOT_UPLOADED_DESCRIPTION = {
  title: 'This photo has not arrived yet',
  message: 'It uploads when the phone that took it is back online.',
};

export function FullPhoto({ estimateId, photo, onSwipe }) {
  const styles = useStyles();
  const { uri, error, retry } = usePhotoUri({ estimateId, photoId: photo.id, size: 'full' });

  if (error) {
    const { title, message } =
      error.code === 'not_found' ? NOT_UPLOADED_DESCRIPTION : describeRequestError(error);
    return <ErrorState icon={ImageOff} title={title} message={message} onRetry={retry} />;
  }
  if (!uri) return <LoadingState label="Loading the photo" />;
  return (
    <View style={styles.backdrop}>
      <ZoomArea onSwipe={onSwipe}>
        <Image
          accessible
          aria-label={`Photo: ${photo.caption}`}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </ZoomArea>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.media },
}));
