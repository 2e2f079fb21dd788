import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import packageJson from '../package.json';
import {buildReleaseBundle, PLATFORMS} from './lib/releaseBundle.mts';
import {runCommand} from './lib/runCommand.mts';
import {runScript} from './lib/runScript.mts';

const DEVELOPMENT_ONLY_PATH =
  /^(__tests__|dev|e2e|scripts|test|node_modules\/react-native-web)\//;

type AutolinkingConfig = {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
};

async function checkAutolinking(): Promise<void> {
  const {stdout} = await runCommand('react-native', ['config'], {
    stdio: 'pipe',
  });
  const {dependencies}: AutolinkingConfig = JSON.parse(stdout);
  const nativePackageNames = Object.keys(packageJson.dependencies).filter(
    name => existsSync(`node_modules/${name}/android`),
  );

  for (const name of nativePackageNames) {
    for (const platform of PLATFORMS) {
      if (!dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(
    `Autolinking: ${nativePackageNames.length} packages on both platforms`,
  );
}

async function checkCodegen(outputDirectory: string): Promise<void> {
  await runCommand(
    'react-native',
    ['codegen', `--outputPath=${outputDirectory}`],
    {stdio: 'pipe'},
  );
  console.log('Codegen: passed on both platforms');
}

async function checkReleaseBundles(outputDirectory: string): Promise<void> {
  for (const platform of PLATFORMS) {
    const {sourcePaths, bytecodeByteCount} = await buildReleaseBundle(
      platform,
      outputDirectory,
    );
    const forbiddenPaths = sourcePaths.filter(path =>
      DEVELOPMENT_ONLY_PATH.test(path),
    );
    if (forbiddenPaths.length > 0) {
      throw new Error(
        `The ${platform} release bundle contains development code: ${forbiddenPaths.join(', ')}`,
      );
    }
    console.log(
      `Hermes bytecode for ${platform}: ${(bytecodeByteCount / 1e6).toFixed(2)} MB from ${sourcePaths.length} modules`,
    );
  }
}

await runScript(async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'stock-advisor-'));
  try {
    await checkAutolinking();
    await checkCodegen(outputDirectory);
    await checkReleaseBundles(outputDirectory);
  } finally {
    await rm(outputDirectory, {recursive: true});
  }
});
