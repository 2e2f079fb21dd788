import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {createWorkletsPlugin} from './workletsPlugin.mts';

const port = Number(process.env.PREVIEW_PORT || 5173);
const apiUrl = process.env.PREVIEW_API_URL || 'http://127.0.0.1:8080';

/** Libraries ship their browser implementation as `.web.js` beside the native one. */
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [createWorkletsPlugin(), react()],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, plugins: [createWorkletsPlugin()]},
  },
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': {target: apiUrl, rewrite: path => path.replace(/^\/api/, '')},
    },
  },
  preview: {port},
  build: {outDir: 'build', chunkSizeWarningLimit: 4_000},
}));
