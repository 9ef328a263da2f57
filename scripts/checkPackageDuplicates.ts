import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { findPackageDuplicates } from './findPackageDuplicates';

const lockFileSchema = z.object({ packages: z.record(z.string(), z.unknown()) });

const lockFile = lockFileSchema.parse(JSON.parse(readFileSync(path.join(__dirname, '../package-lock.json'), 'utf8')));
const duplicates = findPackageDuplicates(Object.keys(lockFile.packages));

assert.deepEqual(duplicates, {}, `Run \`npm dedupe\`. Duplicate packages: ${JSON.stringify(duplicates, null, 2)}`);
console.log('package-lock.json has one copy of each React, React Native, Expo and Tamagui package');
