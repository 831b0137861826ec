import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from '../components/ErrorBoundary.js';
import { ScreenLayer } from '../components/layers/ScreenLayer.js';

export function ScreenContainer({ children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <ScreenLayer isActive={isFocused}>
      <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
        {children}
      </ErrorBoundary>
    </ScreenLayer>
  );
}
