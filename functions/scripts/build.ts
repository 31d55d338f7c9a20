import path from 'node:path';

import { build } from 'esbuild';

import { getBundleOptions } from './bundle';

const entryPath = path.join(__dirname, '../src/index.ts');
const outputDirectory = path.join(__dirname, '../dist');

// esbuild has already printed the errors.
build(getBundleOptions(entryPath, outputDirectory)).catch(() => process.exit(1));
