/** Compiles the phone entry point for both platforms and inspects the result. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';

import { runExpo } from '../../dev/setup/commands';
import { PROJECT_DIRECTORY } from '../../dev/setup/settings';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|src\/tests)\/|^\/node_modules\/(leaflet|react-leaflet|react-native-web)\//;

// React Native ships the Hermes compiler for Linux only as an x86-64 executable.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

runExpo([
  'export',
  '--platform=android',
  '--platform=ios',
  `--output-dir=${OUTPUT_DIRECTORY}`,
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  '--source-maps',
]);

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json').toString());

for (const platform of ['android', 'ios']) {
  const bundlePath: string = fileMetadata[platform].bundle;
  const sourcePaths: string[] = JSON.parse(readOutputFile(`${bundlePath}.map`).toString()).sources;

  void it(`should compile to Hermes bytecode for ${platform}`, { skip: !hasHermesCompiler }, () => {
    assert.equal(readOutputFile(bundlePath).readBigUInt64LE(), HERMES_MAGIC_NUMBER);
  });

  void it(`should bundle the phone entry point and the native map for ${platform}`, () => {
    assert.ok(sourcePaths.includes('/index.ts'));
    assert.ok(sourcePaths.includes('/node_modules/react-native-maps/src/MapView.tsx'));
  });

  void it(`should bundle no development code for ${platform}`, () => {
    assert.deepEqual(
      sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath)),
      []
    );
  });
}
