import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { Row } from '../../components/Row.js';
import { ScrollIntoView } from '../../components/scrolling/ScrollIntoView.js';
import { spacing } from '../../components/theme/tokens.js';
import { useServices } from '../../services/ServicesContext.js';
import { withErrorToast } from '../shared/errors/withErrorToast.js';
import { PERMISSION_DENIED_MESSAGE } from './usePhotoSources.js';

/** `sources` is the result of `usePhotoSources`. */
export function AddPhotosRow({
  title,
  subtitle,
  sources,
  readOnly,
  isFull,
  onOpenCamera,
  onOpenLibrary,
}) {
  const { links } = useServices();
  const buttonProps = { variant: 'filled', color: 'action', disabled: isFull || sources.isSaving };

  async function handleCameraPress() {
    if (await sources.requestCamera()) onOpenCamera();
  }

  return (
    <View>
      <ListRow
        title={title}
        subtitle={sources.isSaving ? 'Saving…' : subtitle}
        trailing={
          !readOnly && (
            <Row>
              <IconButton
                icon={Images}
                label="Choose from library"
                onPress={onOpenLibrary}
                {...buttonProps}
              />
              <IconButton
                icon={Camera}
                label="Open camera"
                onPress={withErrorToast(handleCameraPress)}
                {...buttonProps}
              />
            </Row>
          )
        }
      />
      {sources.isDenied && (
        <ScrollIntoView>
          <Banner
            icon={CameraOff}
            title={PERMISSION_DENIED_MESSAGE}
            actionLabel="Open Settings"
            onAction={links.openSettings}
            style={styles.banner}
          />
        </ScrollIntoView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { margin: spacing.md, marginTop: spacing.none } });
