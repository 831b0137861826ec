import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  playTap: () => trigger('impactLight'),
  playHold: () => trigger('impactMedium'),
};
