import path from 'node:path'
import { defineConfig } from 'vite'
import { createWorkletsPlugin } from './worklets-plugin.js'

// Libraries keep their browser implementations in .web files; the app has none.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json']
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' }

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin()]
    }
  },
  build: {
    outDir: path.join(import.meta.dirname, '../../build/preview'),
    emptyOutDir: true,
    // Only tests load the build, over loopback, and they need readable stack traces.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(name => path.join(import.meta.dirname, name)),
      moduleTypes: MODULE_TYPES,
      checks: { bundlerTimings: false, moduleLevelDirective: false }
    }
  }
}))
