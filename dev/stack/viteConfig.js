import { fileURLToPath } from 'node:url';
import { transformWithOxc } from 'vite';

// The rendering and navigation libraries ship their browser builds as `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\/(src|dev)\/.+\.js$/, exclude: /\/(node_modules|\.cache)\// } },
    handler: (code, id) =>
      transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
  },
};

/** @param {'development' | 'production'} mode */
export function createViteConfig(mode) {
  return {
    configFile: false,
    mode,
    root: resolvePath('../browser'),
    cacheDir: resolvePath('../../.cache/vite'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [jsxInJsPlugin],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
    },
    build: {
      target: 'esnext',
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { pluginTimings: false, moduleLevelDirective: false },
      },
    },
  };
}
