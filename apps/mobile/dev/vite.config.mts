import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** react-native-toast-message ships JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;
const WORKLET_FILE_PATTERN =
  /(apps\/mobile\/src|react-native-gesture-handler|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;

/** Runs the Babel plugin that Reanimated needs, on the files that can contain worklets. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (!WORKLET_FILE_PATTERN.test(id) || !/worklet|react-native-reanimated/.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ?? null;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  envPrefix: 'TENMOONS_',
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: { chunkSizeWarningLimit: 4_000, rolldownOptions: { moduleTypes: MODULE_TYPES } },
  server: { port: 5173, strictPort: true },
  clearScreen: false,
}));
