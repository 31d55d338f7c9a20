import type { Dependencies } from '@sopan/functions/dependencies';

import { STATE_DIRECTORY } from '../../dev/directories';
import { createDevDependencies } from '../../dev/functions/devDependencies';

export { dispatchCommandAs } from '../../dev/fixtures/dispatchCommandAs';

export interface TestDependencies extends Dependencies {
  /** Fixes the clock at `epochMs`. Until then it is the real clock. */
  setNow: (epochMs: number) => void;
}

/** For calling server code directly. It shares mail, files and the hash key with the emulators. */
export function createTestDependencies(overrides: Partial<Dependencies> = {}): TestDependencies {
  let fixedNow: number | undefined;
  return {
    ...createDevDependencies(STATE_DIRECTORY),
    getNow: () => fixedNow ?? Date.now(),
    setNow: (epochMs) => {
      fixedNow = epochMs;
    },
    ...overrides,
  };
}
