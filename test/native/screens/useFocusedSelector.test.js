import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { Provider } from 'react-redux';
import { useFocusedSelector } from '../../../src/screens/shared/useFocusedSelector.js';

const Stack = createNativeStackNavigator();

function renderCoveredScreen() {
  const store = configureStore({ reducer: (count = 0, { payload }) => payload ?? count });
  const navigation = createNavigationContainerRef();
  const selectCount = jest.fn((count) => count);
  const CountScreen = () => <Text>Count {useFocusedSelector(selectCount)}</Text>;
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

test('a covered screen does not run its selector', () => {
  const { selectCount, setCount } = renderCoveredScreen();
  setCount(7);
  expect(selectCount).not.toHaveBeenCalled();
});

test('a screen shows the current value once it is uncovered', () => {
  const { navigation, setCount } = renderCoveredScreen();
  setCount(7);
  act(() => navigation.goBack());
  expect(screen.getByText('Count 7')).toBeOnTheScreen();
});
