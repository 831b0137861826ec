import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hideToast } from '../components/toast/showToast.js';
import { publishIndexRows } from '../redux/records/recordThunks.js';
import { selectIsOwner, selectSessionStatus } from '../redux/session/sessionSelectors.js';
import { MenuEntriesContext } from '../screens/HomeMenu/MenuEntriesContext.js';
import { SplashScreen } from '../screens/Startup/SplashScreen.js';
import { StartFailedScreen } from '../screens/Startup/StartFailedScreen.js';
import { linking } from './linking.js';
import { listMenuEntries, listRoutes } from './listRoutes.js';
import { ScreenContainer } from './ScreenContainer.js';
import { useNavigationTheme } from './useNavigationTheme.js';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, title: 'Dentwright' };
const renderScreenLayout = ({ children }) => <ScreenContainer>{children}</ScreenContainer>;

export function RootNavigator() {
  const dispatch = useDispatch();
  const theme = useNavigationTheme();
  const status = useSelector(selectSessionStatus);
  const isOwner = useSelector(selectIsOwner);
  const routes = useMemo(() => listRoutes({ status, isOwner }), [status, isOwner]);
  const menuEntries = useMemo(() => listMenuEntries(routes), [routes]);

  // A toast, and above all its Undo, belongs to the session that caused it.
  useEffect(() => hideToast, [status]);

  if (status === 'restoring') return <SplashScreen />;
  if (status === 'startFailed') return <StartFailedScreen />;

  return (
    <MenuEntriesContext value={menuEntries}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        onStateChange={() => dispatch(publishIndexRows())}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
          <Stack.Group navigationKey={status}>
            {routes.map(({ name, component, options, getId }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={options}
                getId={getId}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </MenuEntriesContext>
  );
}
