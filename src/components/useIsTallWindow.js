import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 780;

export function useIsTallWindow() {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
