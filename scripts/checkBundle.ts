import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './expoCli';

const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_SIZE_MB = 9;
const PRODUCTION_SOURCE = '/src/services/production/createProductionServices.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server|test|e2e|scripts)\/|^\/src\/.*\.test\.tsx?$/;

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({ fileMetadata: z.object({ ios: platformSchema, android: platformSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);

  // Proves that source paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
  assert(sources.includes(PRODUCTION_SOURCE), `The ${platform} source map does not list ${PRODUCTION_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(forbiddenSources.length === 0, `The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  assert(sizeMb <= MAX_BUNDLE_SIZE_MB, `The ${platform} bundle exceeds ${MAX_BUNDLE_SIZE_MB} MB`);
}

const outputDirectory = createTemporaryDirectory();
console.log('Exporting the production iOS and Android bundles');
runExpo(
  ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory],
  PROJECT_ROOT,
);

const { fileMetadata } = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(outputDirectory, bundle));
}
