import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const SCRIPT_PATH = /\.(js|ts|tsx)$/;
const WORKLET_LIBRARY_PATH =
  /\/node_modules\/react-native-(gesture-handler|reanimated|worklets)\//;
const WORKLET_USAGE = /worklet|reanimated|gesture/i;

/** Runs the Babel plugin that Reanimated needs, as Metro does through babel.config.js. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: SCRIPT_PATH, code: WORKLET_USAGE},
      async handler(code, path) {
        if (
          path.includes('/node_modules/') &&
          !WORKLET_LIBRARY_PATH.test(path)
        ) {
          return null;
        }
        const result = await transformAsync(code, {
          filename: path,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {
            plugins: path.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  };
}
