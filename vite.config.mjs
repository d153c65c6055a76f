import { defineConfig, transformWithOxc } from 'vite';

const extensions = ['.web.js', '.web.mjs', '.mjs', '.js', '.json'];

// React Native writes JSX in .js files, which Vite would parse as plain JavaScript.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform(code, id) {
    const isAppFile =
      id.endsWith('.js') && !id.slice(import.meta.dirname.length).includes('node_modules');
    return isAppFile
      ? transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } })
      : null;
  },
};

export default defineConfig(({ mode }) => ({
  root: 'web',
  plugins: [jsxInJs],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // The other copies register with a second moment, and dates would silently stay English.
      { find: /^moment\/locale\//, replacement: 'moment/dist/locale/' },
    ],
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      onLog: (level, log, report) => log.code !== 'MODULE_LEVEL_DIRECTIVE' && report(level, log),
    },
  },
}));
