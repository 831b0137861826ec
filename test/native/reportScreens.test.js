import { screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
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

test("an export's share sheet opens with no modal under it, and the file list then returns", async () => {
  const { sessions } = JSON.parse(process.env.TEST_SERVER).sample;
  const { share } = await renderApp({ account: sessions.owner });
  const modalCounts = [];
  share.shareTextFile.mockImplementation(async () =>
    modalCounts.push(screen.UNSAFE_queryAllByType(Modal).length),
  );
  for (const label of ['Menu', 'Overview', 'Export for accounting', 'Create files']) {
    await pressControl(label);
  }

  await pressControl(/^Share file/);

  expect(await screen.findByRole('button', { name: /as exported$/ })).toBeOnTheScreen();
  expect(modalCounts).toEqual([0]);
});
