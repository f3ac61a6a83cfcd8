import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

// The libraries ship their own .web files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;
const serverOptions = {
  host: 'localhost',
  port: Number(process.env.PORT ?? 5173),
  strictPort: true,
};

function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /\/apps\/mobile\/src\/.+\.tsx?$/,
        code: /react-native-(reanimated|gesture-handler)|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: resolvePath('.'),
    plugins: [compileWorklets()],
    define,
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: '@', replacement: resolvePath('../src') },
      ],
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } },
    },
    worker: { format: 'es' },
    server: serverOptions,
    preview: serverOptions,
    build: {
      outDir: resolvePath('../../../output/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes },
    },
  };
});
