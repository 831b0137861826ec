// One app serves all the routes of a session, so that the sample data is downloaded once.
import '@testing-library/react-native/dont-cleanup-after-each';
import { act, cleanupAsync, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { listRoutes } from '../../src/navigation/listRoutes.js';
import { setLocalFlag } from '../../src/redux/flags/flagsSlice.js';
import { syncNow } from '../../src/redux/sync/syncThunks.js';
import { listNativeDefects } from './support/listNativeDefects.js';
import { pressControl, renderApp, reportLayout } from './support/renderApp.js';
import { SESSION_CASES } from './support/routeCases.js';

// These read the estimate that the screen under them holds open.
const ROUTES_OVER_SUMMARY = ['Camera', 'PhotoViewer'];

const getNavigation = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation)[0].props.navigation;

async function startApp({ status, account }) {
  await renderApp({ isSignedIn: status !== 'signedOut', account });
  await screen.findAllByRole('heading');
  if (status !== 'signedIn') return;
  const { store } = screen.UNSAFE_getByType(Provider).props;
  await act(async () => {
    await store.dispatch(setLocalFlag({ name: 'diagramGuideSeen', value: true }));
    await store.dispatch(syncNow());
  });
}

function openRoute(name, params) {
  const names = ROUTES_OVER_SUMMARY.includes(name) ? ['Summary', name] : [name];
  const routes = names.map((routeName) => ({ name: routeName, params }));
  return act(async () => getNavigation().reset({ index: routes.length - 1, routes }));
}

test.each(['signedOut', 'inactive', 'signedIn'])('every %s route has a case', (status) => {
  const testedNames = SESSION_CASES.filter((session) => session.status === status).flatMap(
    ({ routeCases }) => routeCases.map(([name]) => name),
  );
  const routeNames = listRoutes({ status, isOwner: true }).map(({ name }) => name);

  expect(new Set(testedNames)).toEqual(new Set(routeNames));
});

describe.each(SESSION_CASES)('$title', (session) => {
  beforeAll(() => startApp(session));
  afterAll(cleanupAsync);

  for (const [name, expectedText, params, buttonLabels = []] of session.routeCases) {
    test(`${name} shows "${expectedText}" and uses nothing that works only in a browser`, async () => {
      await openRoute(name, params);
      for (const label of buttonLabels) await pressControl(label);

      await screen.findAllByText(expectedText, { exact: false });
      await act(async () => reportLayout());

      expect(getNavigation().getState().routes.at(-1).name).toBe(name);
      expect(screen.getAllByText(expectedText, { exact: false })[0]).toBeOnTheScreen();
      expect(listNativeDefects(screen.toJSON())).toEqual([]);
    });
  }
});
