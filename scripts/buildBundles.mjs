import {execFileSync} from 'node:child_process';
import {readFileSync, rmSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './expo/index.mjs';
import {runExpoForRelease} from './expo/release.mjs';

const HERMESC_BY_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];
const NON_RELEASE_PATH = /^\/(bench|dev|e2e|server|test)\/|^\/src\/.*__tests__/;

const hermesDirectory = path.dirname(
  createRequire(import.meta.url).resolve('hermes-compiler/package.json'),
);
const hermescPath = path.join(
  hermesDirectory,
  'hermesc',
  HERMESC_BY_PLATFORM[process.platform],
);

const assertReleaseSourcesOnly = sourceMapPath => {
  const sources = JSON.parse(readFileSync(sourceMapPath)).sources.map(source =>
    source.replace(PROJECT_DIRECTORY, '/'),
  );
  if (!sources.includes('/App.js')) {
    throw new Error(
      `${sourceMapPath} does not list /App.js, so its paths cannot be checked`,
    );
  }
  const offendingSources = sources.filter(source =>
    NON_RELEASE_PATH.test(source),
  );
  if (offendingSources.length > 0) {
    throw new Error(
      `The release bundle includes ${offendingSources.join(', ')}`,
    );
  }
};

const buildBundle = async platform => {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, {recursive: true, force: true});
  await runExpoForRelease([
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
    ...[
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
      '--assets-dest',
      outputDirectory,
    ],
  ]);
  assertReleaseSourcesOnly(`${bundlePath}.map`);
  execFileSync(
    hermescPath,
    [...HERMESC_FLAGS, '-out', `${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
  console.log(`Built build/${platform}/index.bundle.hbc`);
};

await buildBundle('android');
await buildBundle('ios');
