import { type Browser, chromium } from 'playwright-core';

import { connectAdminApp } from '../emulators/adminApp';
import { ensureBackend } from '../emulators/backend';
import { parseOptions } from '../processes/parseOptions';
import { requireProgram } from '../processes/prerequisites';
import { registerCleanup, runScript, UsageError } from '../processes/runScript';
import { loadScenes } from '../screenshots/loadScenes';
import { exportPreview, servePreview } from '../screenshots/previewServer';
import { SceneRecorder } from '../screenshots/SceneRecorder';
import { DEFAULT_WIDTH, REVIEW_VARIANTS, type Variant } from '../screenshots/variants';
import { isDatabaseSeeded, seedDatabase } from '../seed/seedDatabase';

const COMMAND_LINE = {
  allowPositionals: true,
  options: {
    dark: { type: 'boolean', default: false },
    both: { type: 'boolean', default: false },
    review: { type: 'boolean', default: false },
    width: { type: 'string', default: String(DEFAULT_WIDTH) },
    'large-text': { type: 'boolean', default: false },
    full: { type: 'boolean', default: false },
    reseed: { type: 'boolean', default: false },
  },
} as const;

async function launchBrowser(executablePath: string): Promise<Browser> {
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
    handleSIGINT: false,
  });
  registerCleanup(() => browser.close());
  return browser;
}

async function prepareBackend(reseeds: boolean): Promise<void> {
  await ensureBackend();
  connectAdminApp();
  if (reseeds || !isDatabaseSeeded()) await seedDatabase();
}

runScript(async () => {
  const { values, positionals } = parseOptions(COMMAND_LINE);
  const width = Number(values.width);
  if (!Number.isInteger(width) || width <= 0) {
    throw new UsageError(`--width ${values.width} is not a positive whole number.`);
  }
  const scenes = loadScenes(positionals);
  if (scenes.length === 0)
    throw new UsageError(`No scene starts with ${positionals.join(' or ')}.`);
  const executablePath =
    process.env.CHROMIUM_PATH ?? requireProgram('chromium', 'Install it, or set CHROMIUM_PATH.');

  await Promise.all([prepareBackend(values.reseed), exportPreview()]);
  const variant: Variant = {
    colorScheme: values.dark && !values.both ? 'dark' : 'light',
    width,
    hasLargeText: values['large-text'],
  };
  const extraVariants: Variant[] = values.both ? [{ ...variant, colorScheme: 'dark' }] : [];
  const recorder = await SceneRecorder.create(await launchBrowser(executablePath), {
    previewUrl: await servePreview(),
    variants: values.review ? REVIEW_VARIANTS : [variant, ...extraVariants],
    isFullHeight: values.full,
  });

  let failureCount = 0;
  for (const scene of scenes) {
    const problems = await recorder.recordScene(scene);
    console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${scene.name}`);
    problems.forEach((problem) => console.log(`  ${problem}`));
    if (problems.length > 0) failureCount += 1;
  }
  console.log(`${scenes.length} scenes are in screenshots/; ${failureCount} failed.`);
  return failureCount === 0 ? 0 : 1;
});
