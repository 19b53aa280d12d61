import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const APP_SOURCE = /\/src\/.*\.tsx?$/;
const ANIMATION_LIBRARY = /node_modules\/react-native-(gesture-handler|reanimated)\/.*\.js$/;
const WORKLET_CODE = /['"]worklet['"]|use(Animated\w+|DerivedValue|\w+Gesture)\(/;

/** Reanimated needs its Babel plugin on the web too. Vite handles TypeScript and JSX afterwards. */
function createWorkletsPlugin(id: RegExp): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id, code: WORKLET_CODE },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin(APP_SOURCE), createWorkletsPlugin(ANIMATION_LIBRARY), react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin(ANIMATION_LIBRARY)],
    },
  },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    reportCompressedSize: false,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
  clearScreen: false,
}));
