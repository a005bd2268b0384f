// Exports the production Hermes bundles to dist/, then checks their size and their sources.
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { PROJECT_DIRECTORY, runExpo } = require('./runExpo');

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 5_000_000;

// The Hermes compiler has no build for Linux on Arm, where minified JavaScript is checked instead.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

// A source map gives each path from the project root, with a leading slash.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size: sizeBytes } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);

  test(`the ${platform} bundle is under ${MAX_BUNDLE_BYTES} bytes`, (context) => {
    context.diagnostic(`${path.basename(bundlePath)}: ${sizeBytes} bytes`);
    assert.ok(sizeBytes < MAX_BUNDLE_BYTES, `${bundlePath} has ${sizeBytes} bytes`);
  });

  // Also proves that paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  test(`the ${platform} bundle holds the real adapters`, () => {
    assert.ok(sources.includes('/src/adapters/createExpoServices.ts'));
  });

  test(`the ${platform} bundle holds no development or test code`, () => {
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert.deepEqual(developmentSources, []);
  });
}
