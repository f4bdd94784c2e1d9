import {runExpo} from './index.mjs';

await runExpo(process.argv.slice(2));
