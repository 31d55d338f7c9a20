import path from 'node:path';

import { activateUser } from '@sopan/functions/signIn/activateUser';
import { getAuth } from 'firebase-admin/auth';
import type { Browser, ConsoleMessage, Page, ViewportSize } from 'playwright-core';

import { ROOT_DIRECTORY } from '../directories';
import { LOOPBACK_HOST, PORTS } from '../emulators/addresses';
import { waitUntil } from '../processes/waitUntil';
import { getSeedEmail } from '../seed/ids';
import type { Scene } from './scene';
import { getVariantSuffix, type Variant } from './variants';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const PHONE_ASPECT_RATIO = 844 / 390;
const MAX_FULL_HEIGHT = 2600;
const LARGE_TEXT_SCALE = 1.3;
const TIMEOUT_MS = 30_000;
const IDLE_DURATION_MS = 600;
const MAX_MESSAGE_LENGTH = 300;
// A development bundle looks for Metro's sockets, which the exported preview lacks.
const DEV_SERVER_PATTERN = /^WebSocket connection to '.*\/(hot|message)'/;
const DATA_URL_PATTERN = new RegExp(`//${LOOPBACK_HOST}:(${PORTS.firestore}|${PORTS.functions})/`);

export interface RecorderOptions {
  previewUrl: string;
  /** The scene's steps run in the first variant; the others are saved from the same page. */
  variants: [Variant, ...Variant[]];
  /** Makes the viewport as tall as the scrolling content. */
  isFullHeight: boolean;
}

/** Resolves once the page's text has stayed the same for `IDLE_DURATION_MS`. */
async function waitUntilIdle(page: Page, { allowsSkeletons = false } = {}): Promise<void> {
  let previousText = '';
  await waitUntil(async () => {
    const text = await page.locator('body').innerText();
    const isLoading =
      !allowsSkeletons &&
      (await page.getByTestId('skeleton').filter({ visible: true }).count()) > 0;
    if (text !== '' && text === previousText && !isLoading) return;
    previousText = isLoading ? '' : text;
    await page.waitForTimeout(isLoading ? 0 : IDLE_DURATION_MS);
    throw new Error(`the screen was still loading after timeoutMs=${TIMEOUT_MS}`);
  }, TIMEOUT_MS);
}

async function expandViewport(page: Page): Promise<void> {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...(document.querySelector('[aria-modal="true"]') ?? document).querySelectorAll('div')]
        .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (overflowHeight === 0) return;
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.setViewportSize({ width, height: Math.min(height + overflowHeight, MAX_FULL_HEIGHT) });
  await page.waitForTimeout(IDLE_DURATION_MS);
}

function getViewportSize(width: number): ViewportSize {
  return { width, height: Math.round(width * PHONE_ASPECT_RATIO) };
}

/** Uses one page for every scene, because loading the bundle costs seconds. */
export class SceneRecorder {
  private needsReload = true;

  private constructor(
    private readonly page: Page,
    private readonly options: RecorderOptions,
  ) {}

  static async create(browser: Browser, options: RecorderOptions): Promise<SceneRecorder> {
    const viewport = getViewportSize(options.variants[0].width);
    const page = await browser.newPage({ viewport, deviceScaleFactor: 2, isMobile: true });
    page.setDefaultTimeout(TIMEOUT_MS);
    return new SceneRecorder(page, options);
  }

  /** Returns the problems that occurred. A picture is saved even then, to show the failure. */
  async recordScene(scene: Scene): Promise<string[]> {
    const { page } = this;
    const problems = new Set<string>();
    const reportPageError = (error: Error): unknown => problems.add(`page error: ${error.message}`);
    const printConsoleError = (message: ConsoleMessage): void => {
      const text = message.text();
      if (message.type() !== 'error' || scene.state || DEV_SERVER_PATTERN.test(text)) return;
      console.warn(`  console.error in ${scene.name}: ${text.slice(0, MAX_MESSAGE_LENGTH)}`);
    };

    try {
      page.on('pageerror', reportPageError).on('console', printConsoleError);
      await this.resetApp();
      await this.applyVariant(this.options.variants[0]);
      if (scene.login !== null) await this.signIn(scene.login);
      await this.arrangeScene(scene);
    } catch (error) {
      problems.add((error as Error).message);
    }
    await this.savePictures(scene).catch((error: Error) => problems.add(error.message));
    page.off('pageerror', reportPageError).off('console', printConsoleError);
    // After a lost connection, the Firestore client would keep its retry delay.
    this.needsReload = scene.state !== undefined || problems.size > 0;
    return [...problems];
  }

  private async resetApp(): Promise<void> {
    const { page, options } = this;
    // Set first, because a change that arrives while the app mounts can be missed.
    await page.emulateMedia({ colorScheme: options.variants[0].colorScheme });
    if (this.needsReload) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      // Leaving the app first keeps it from writing its state back.
      await page.goto('about:blank');
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Storage.clearDataForOrigin', {
        origin: options.previewUrl,
        storageTypes: 'local_storage,indexeddb',
      });
      await devTools.detach();
      await page.goto(options.previewUrl, { timeout: 4 * TIMEOUT_MS });
      await page.waitForFunction(() => window.sopanPreview !== undefined);
    } else {
      await page.evaluate(() => window.sopanPreview.resetApp());
    }
  }

  private async signIn(login: string): Promise<void> {
    const customToken = await getAuth().createCustomToken(await activateUser(getSeedEmail(login)));
    await this.page.evaluate((token) => window.sopanPreview.signIn(token), customToken);
  }

  private async arrangeScene(scene: Scene): Promise<void> {
    const { page } = this;
    const { tab, state, steps } = scene;
    const route = tab ? 'Tabs' : scene.route;
    const params = typeof scene.params === 'function' ? await scene.params() : scene.params;
    if (route) await page.waitForFunction(() => window.sopanPreview.isReady());
    if (state === 'loading' || state === 'error') {
      await waitUntilIdle(page);
      await page.route(DATA_URL_PATTERN, (request) =>
        state === 'error' ? request.abort() : undefined,
      );
    }
    if (route) {
      await page.evaluate((target) => window.sopanPreview.navigate(target.route, target.params), {
        route,
        params: tab ? { screen: tab, params } : params,
      });
    }
    const idleOptions = { allowsSkeletons: state === 'loading' };
    await waitUntilIdle(page, idleOptions);
    if (state === 'offline') await page.evaluate(() => window.sopanPreview.setOnline(false));
    await steps?.(page);
    if (state || steps) await waitUntilIdle(page, idleOptions);
  }

  private async applyVariant({ colorScheme, width, hasLargeText }: Variant): Promise<void> {
    const { page } = this;
    await page.setViewportSize(getViewportSize(width));
    await page.emulateMedia({ colorScheme });
    const textScale = hasLargeText ? LARGE_TEXT_SCALE : 1;
    await page.evaluate((scale) => window.sopanPreview.setTextScale(scale), textScale);
  }

  private async savePictures({ name }: Scene): Promise<void> {
    const { page, options } = this;
    for (const [index, variant] of options.variants.entries()) {
      if (index > 0) {
        await this.applyVariant(variant);
        await page.waitForTimeout(IDLE_DURATION_MS);
      }
      if (options.isFullHeight) await expandViewport(page);
      const fileName = `${name}${getVariantSuffix(variant)}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
  }
}
