import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser halves as `.web` files. The app has none of its own.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'dev/browser',
  publicDir: '../../assets',
  // A cache for each mode lets the tests run while `npm run dev` is serving.
  cacheDir: `../../node_modules/.vite/${mode}`,
  plugins: [react()],
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' },
  server: { strictPort: true },
  build: { outDir: '../../build/browser', emptyOutDir: true, chunkSizeWarningLimit: 2000 },
}));
