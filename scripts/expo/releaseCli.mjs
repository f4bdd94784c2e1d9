// Gradle and Xcode run this as their bundler's CLI.
import {runExpoForRelease} from './release.mjs';

await runExpoForRelease(process.argv.slice(2));
