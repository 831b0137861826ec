import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import { PauseWhileCovered } from '../../../src/screens/shared/navigation/PauseWhileCovered.js';
import { useFocusedSelector } from '../../../src/screens/shared/records/useFocusedSelector.js';

const Stack = createNativeStackNavigator();

const Count = ({ selector }) => <Text>Count {useSelector(selector)}</Text>;
const FocusedCount = ({ selector }) => <Text>Count {useFocusedSelector(selector)}</Text>;
const PausedCount = ({ selector }) => (
  <PauseWhileCovered>
    <Count selector={selector} />
  </PauseWhileCovered>
);

function renderCoveredScreen(Content) {
  const store = configureStore({
    reducer: { count: (count = 0, { payload }) => payload ?? count },
  });
  const navigation = createNavigationContainerRef();
  const selectCount = jest.fn((state) => state.count);
  const CountScreen = () => <Content selector={selectCount} />;
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Count" component={CountScreen} />
          <Stack.Screen name="Cover" component={View} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  act(() => navigation.navigate('Cover'));
  selectCount.mockClear();
  const setCount = (payload) => act(() => void store.dispatch({ type: 'countSet', payload }));
  return { navigation, selectCount, setCount };
}

describe.each([
  ['useFocusedSelector', FocusedCount],
  ['PauseWhileCovered', PausedCount],
])('with %s', (_name, Content) => {
  test('a covered screen does not run its selector', () => {
    const { selectCount, setCount } = renderCoveredScreen(Content);
    setCount(7);
    expect(selectCount).not.toHaveBeenCalled();
  });

  test('a screen shows the current value once it is uncovered', () => {
    const { navigation, setCount } = renderCoveredScreen(Content);
    setCount(7);
    act(() => navigation.goBack());
    expect(screen.getByText('Count 7')).toBeOnTheScreen();
  });
});
