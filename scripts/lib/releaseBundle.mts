import {readFile, stat} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {runCommand} from './runCommand.mts';

export const PLATFORMS = ['android', 'ios'] as const;

export type ReleaseBundle = {
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
  bytecodeByteCount: number;
};

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

/** Bundles and compiles the app with the options of a native release build, into `outputDirectory`. */
export async function buildReleaseBundle(
  platform: (typeof PLATFORMS)[number],
  outputDirectory: string,
): Promise<ReleaseBundle> {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);

  await runCommand(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {env: {API_URL: 'https://api.example.com'}, stdio: 'pipe'},
  );
  await runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap: {sources: string[]} = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return {
    sourcePaths: sourceMap.sources.map(path => relative('.', path)),
    bytecodeByteCount: (await stat(bytecodePath)).size,
  };
}
