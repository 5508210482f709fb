import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { printPdfPlugin } from './printPdfPlugin.mts';

const babelPlugins = ['react-native-worklets/plugin'];

/** The dependency optimizer skips the Babel step of `rnw()`, and ReanimatedSwipeable needs the worklets transform. */
const dependencyWorkletsPlugin: Plugin = {
  name: 'dependency-worklets',
  async transform(code, filename) {
    if (!/react-native-gesture-handler\/.*\.js$/.test(filename)) return null;
    const result = await transformAsync(code, {
      filename,
      plugins: babelPlugins,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: ['jsx'] },
    });
    return result?.code;
  },
};

/** The preview reaches the server through `/api` on its own origin, so the server needs no CORS. */
export function createViteConfig(apiUrl: string, port: number): InlineConfig {
  const proxy = {
    '/api': { target: apiUrl, rewrite: (path: string) => path.replace(/^\/api/, '') },
  };
  const serverOptions = { host: '127.0.0.1', port, strictPort: true, proxy };
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    logLevel: 'warn',
    plugins: [rnw({ babel: { plugins: babelPlugins } }), printPdfPlugin],
    optimizeDeps: { rolldownOptions: { plugins: [dependencyWorkletsPlugin] } },
    server: serverOptions,
    preview: serverOptions,
  };
}
