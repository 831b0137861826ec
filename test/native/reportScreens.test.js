import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressControl, renderApp } from './support/renderApp.js';

test("the owner sets the host shop's default cut from Pay", async () => {
  await renderApp();
  await pressControl('Menu');
  await pressControl('Pay');
  await pressControl(/^Host shop/);
  await pressControl('Set cut');
  await fillFields({ 'Default cut': '20' });
  await pressControl('Save');
  await waitFor(() =>
    expect(
      screen.queryByText("Host shop's cut", { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(await screen.findByText('20%')).toBeOnTheScreen();
});
