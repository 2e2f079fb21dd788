import {runScript} from './lib/runScript.mts';
import {runServerTests} from './lib/runServerTests.mts';

await runScript(() => runServerTests(process.argv.slice(2)));
