import { useNavigation } from '@react-navigation/native';

/** Back for a screen that a link can open at launch, when there is no screen under it. */
export function useBackToFirstScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  };
}
