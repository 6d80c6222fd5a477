import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPdfPrinterPlugin } from './browser/pdfPrinterPlugin.mts';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), createPdfPrinterPlugin()],
  // React Native libraries expect these globals.
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: { host: 'localhost' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
}));
