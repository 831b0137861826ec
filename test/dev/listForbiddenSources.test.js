import { listForbiddenSources } from '../../dev/bundle/listForbiddenSources.js';

test('stand-ins and test doubles are forbidden in a release bundle', () => {
  const sources = [
    '/project/src/App.js',
    '/project/dev/browser/paths.js',
    '/project/test/support/vins.js',
  ];
  expect(listForbiddenSources(sources, '/project')).toEqual([
    'dev/browser/paths.js',
    'test/support/vins.js',
  ]);
});

test('a directory named dev above the project or inside a library is allowed', () => {
  const sources = [
    '/home/dev/project/index.js',
    '/home/dev/project/node_modules/library/dev/index.js',
  ];
  expect(listForbiddenSources(sources, '/home/dev/project')).toEqual([]);
});
