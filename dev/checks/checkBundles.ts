import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../directories';
import { waitForExitCode } from '../processes/childProcesses';
import { startExpo } from '../processes/expo';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_SIZE_MB = 8.5;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/dist');

// Source maps name files from the repository's root.
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|functions)\//;
const APP_SOURCE_PATTERN = /^\/?app\/src\//;

function checkBundle(platform: string): boolean {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`directory=${directory} has no Hermes bytecode`);
  const bytecodePath = path.join(directory, fileName);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bytecodePath}.map`, 'utf8'),
  );
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`no source of platform=${platform} matches ${APP_SOURCE_PATTERN}`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  forbiddenSources.forEach((source) => console.error(`The ${platform} bundle contains ${source}`));
  const sizeMb = statSync(bytecodePath).size / 1_000_000;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB of bytecode (limit ${MAX_BYTECODE_SIZE_MB} MB)`,
  );
  return forbiddenSources.length === 0 && sizeMb <= MAX_BYTECODE_SIZE_MB;
}

/** Exports the production app for both phones, and checks each bundle's sources and size. */
export async function checkBundles(): Promise<boolean> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exporter = startExpo('app', ['export', '--source-maps', ...platformArgs], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  console.log('Exporting the Android and iOS bundles…');
  if ((await waitForExitCode(exporter)) !== 0) return false;
  return PLATFORMS.map(checkBundle).every(Boolean);
}
