import {runExpo} from '../../scripts/expo/index.mjs';

await runExpo(process.argv.slice(2));
