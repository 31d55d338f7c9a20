import type { Page } from 'playwright-core';

import type { LoginName } from '../seed/ids';

export interface Scene {
  /** In kebab case. The picture is `screenshots/<area>-<name>.png`. */
  name: string;
  /** Null stays signed out. Any other name signs in `<login>@sopan.test`. */
  login: LoginName | (string & {}) | null;
  /** A stack route. With neither `route` nor `tab`, the scene shows the login's first screen. */
  route?: string;
  /** A function can look up a generated id with the Admin SDK. */
  params?: Record<string, unknown> | (() => Promise<Record<string, unknown>>);
  tab?: string;
  /**
   * `offline` loses the connection once the screen has loaded. With `loading` the server stops
   * answering before the screen opens, and with `error` its requests fail.
   */
  state?: 'offline' | 'loading' | 'error';
  /** Runs once the screen has loaded. */
  steps?: (page: Page) => Promise<void>;
  /** The route that `steps` end on, when they leave the first screen. */
  finalRoute?: string;
}
