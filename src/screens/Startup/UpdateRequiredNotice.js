import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Overlay } from '../../components/Overlay.js';
import { Screen } from '../../components/Screen.js';
import {
  selectIsUpdateNoticeShown,
  selectSessionStatus,
} from '../../redux/session/sessionSelectors.js';
import { updatePostponed } from '../../redux/session/sessionSlice.js';
import { useServices } from '../../services/ServicesContext.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';

const APP_STORE = {
  name: 'the App Store',
  url: 'https://apps.apple.com/us/search?term=Dentwright',
};
const GOOGLE_PLAY = {
  name: 'Google Play',
  url: 'https://play.google.com/store/apps/details?id=com.dentwright.app',
};

/** Covers the navigator instead of replacing it, so that a half-filled form is still there after. */
export function UpdateRequiredNotice() {
  const dispatch = useDispatch();
  const { links } = useServices();
  const isShown = useSelector(selectIsUpdateNoticeShown);
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
  const store = Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY;
  const postponeUpdate = () => dispatch(updatePostponed());

  return (
    <Overlay visible={isShown} label="Update Dentwright" fullScreen onClose={postponeUpdate}>
      <Screen
        title="Dentwright"
        footer={
          <>
            <Button
              label={isSignedIn ? 'Keep working offline' : 'Not now'}
              variant="plain"
              onPress={postponeUpdate}
            />
            <Button
              label={`Open ${store.name}`}
              onPress={() => links.openUrl(store.url).catch(showErrorToast)}
            />
          </>
        }
      >
        <EmptyState
          icon={CircleArrowUp}
          title="Update Dentwright"
          message="This version is too old to connect. Everything on this phone is kept, and syncs after you update."
        />
      </Screen>
    </Overlay>
  );
}
