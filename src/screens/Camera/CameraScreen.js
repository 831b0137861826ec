import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { findNextSubject } from '@dentwright/domain/photos/vehicleSubjects.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { MAX_PHOTOS_PER_PANEL } from '@dentwright/domain/validation/limits.js';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectPhotos, selectRemainingPhotoCount } from '../../redux/photos/photoSelectors.js';
import { addPhoto } from '../../redux/photos/photoThunks.js';
import { useServices } from '../../services/ServicesContext.js';
import { PERMISSION_DENIED_MESSAGE } from '../Photos/usePhotoSources.js';
import { Viewfinder } from '../shared/camera/Viewfinder.js';
import { withErrorToast } from '../shared/errors/withErrorToast.js';
import { ShutterBar } from './ShutterBar.js';
import { SubjectSelector } from './SubjectSelector.js';

/**
 * Takes photos of the panel `panelKey` or, without one, of each vehicle subject in turn. The screen
 * beneath holds the estimate open.
 */
export function CameraScreen({ navigation, route }) {
  const { estimateId, panelKey } = route.params;
  const dispatch = useDispatch();
  const { camera, haptics } = useServices();
  const cameraRef = useRef(null);
  const [device, setDevice] = useState({ status: 'starting' });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [latestPhotoId, setLatestPhotoId] = useState(null);

  const bodyStyle = useSelector((state) => selectEstimate(state, estimateId)?.bodyStyle);
  const estimatePhotos = useSelector((state) => selectPhotos(state, estimateId));
  const photos = estimatePhotos.filter((photo) =>
    panelKey ? photo.panelKey === panelKey : !photo.panelKey,
  );
  const [subject, setSubject] = useState(() => (panelKey ? null : findNextSubject(photos)));
  const target = { estimateId, panelKey, subject };
  const isFull = useSelector((state) => selectRemainingPhotoCount(state, target) <= 0);

  async function capturePhoto() {
    const capture = await cameraRef.current.takePhoto();
    if (!capture) return;
    haptics.playTap();
    setLatestPhotoId(await dispatch(addPhoto({ ...target, sourceUri: capture.uri })));
    if (subject) setSubject(findNextSubject(photos, subject));
  }

  return (
    <Screen
      title={panelKey ? getPanelLabel(panelKey, bodyStyle) : 'Vehicle photos'}
      subtitle={
        panelKey
          ? `${photos.length} of ${MAX_PHOTOS_PER_PANEL} photos`
          : formatCount(photos.length, 'photo')
      }
      onBack={navigation.goBack}
      scroll={false}
      padded={false}
      fullWidth
      actions={
        device.hasTorch && (
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
            variant="onBar"
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      footerTone="bar"
      footer={
        <>
          {isFull && (
            <Text color="onBar" align="center">
              That is the limit of {MAX_PHOTOS_PER_PANEL} photos. Remove one to take another.
            </Text>
          )}
          {Boolean(subject) && <SubjectSelector subject={subject} onChange={setSubject} />}
          <ShutterBar
            estimateId={estimateId}
            latestPhotoId={photos.find((photo) => photo.id === latestPhotoId)?.id}
            canCapture={device.status === 'ready' && !isFull}
            onCapture={withErrorToast(capturePhoto)}
            onOpenLatest={() =>
              navigation.navigate('PhotoViewer', { estimateId, panelKey, photoId: latestPhotoId })
            }
            onDone={navigation.goBack}
          />
        </>
      }
    >
      <Viewfinder
        renderCamera={(viewProps) => (
          <camera.CameraView
            {...viewProps}
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={({ hasTorch }) => setDevice({ status: 'ready', hasTorch })}
            onError={() => setDevice({ status: 'failed' })}
          />
        )}
        deniedMessage={PERMISSION_DENIED_MESSAGE}
        hasFailed={device.status === 'failed'}
        failureMessage="Close other apps that use it and try again. The photos you took are saved."
        onRetry={() => setDevice({ status: 'starting' })}
      />
    </Screen>
  );
}
