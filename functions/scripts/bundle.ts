import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { dependencies } from '../package.json';

// These load data files or native protocols at run time, or must be the runtime's own copy.
const EXTERNAL_PACKAGE_PATTERN = /^(firebase-|pdfkit$|@expo-google-fonts\/|@parse\/node-apn$)/;

const externalPackageNames = Object.keys(dependencies).filter((packageName) =>
  EXTERNAL_PACKAGE_PATTERN.test(packageName),
);

/** Cloud Build installs from this manifest, so it pins the versions that the tests ran with. */
function buildManifest(): object {
  const lockfile = JSON.parse(readFileSync(require.resolve('../../package-lock.json'), 'utf8'));
  return {
    name: 'sopan-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      externalPackageNames.map((name) => [name, lockfile.packages[`node_modules/${name}`].version]),
    ),
  };
}

/** The output directory is a complete Cloud Functions source with no workspace dependency. */
export function getBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    mainFields: ['module', 'main'],
    external: externalPackageNames,
    logLevel: 'warning',
    plugins: [
      {
        name: 'write-manifest',
        setup: (build) =>
          build.onEnd(({ errors }) => {
            if (errors.length > 0) return;
            const manifestJson = JSON.stringify(buildManifest(), null, 2);
            writeFileSync(path.join(outputDirectory, 'package.json'), manifestJson);
          }),
      },
    ],
  };
}
