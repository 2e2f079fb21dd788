import {existsSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import generateTypes, {astToString, COMMENT_HEADER} from 'openapi-typescript';
import {format, resolveConfig} from 'prettier';
import {PRODUCTION_ENTRY_ARGUMENTS} from './lib/cargoArguments.mts';
import {runCommand} from './lib/runCommand.mts';
import {runScript} from './lib/runScript.mts';

const DOCUMENT_PATH = 'server/openapi.json';
const SCHEMA_PATH = 'src/api/schema.ts';

async function generateDocument(): Promise<string> {
  const {stdout} = await runCommand(
    'cargo',
    ['run', ...PRODUCTION_ENTRY_ARGUMENTS, '--', 'print-openapi'],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      stripFinalNewline: false,
    },
  );
  return stdout;
}

async function generateSchema(document: string): Promise<string> {
  const source = COMMENT_HEADER + astToString(await generateTypes(document));
  return format(source, {
    ...(await resolveConfig(SCHEMA_PATH)),
    filepath: SCHEMA_PATH,
  });
}

async function checkFileContent(
  path: string,
  expectedContent: string,
): Promise<void> {
  if (!existsSync(path) || (await readFile(path, 'utf8')) !== expectedContent) {
    throw new Error(`${path} is out of date. Run "npm run generate:api".`);
  }
}

await runScript(async () => {
  const {values} = parseArgs({options: {check: {type: 'boolean'}}});
  const handleFile = values.check ? checkFileContent : writeFile;

  const document = await generateDocument();
  await handleFile(DOCUMENT_PATH, document);
  await handleFile(SCHEMA_PATH, await generateSchema(document));
});
