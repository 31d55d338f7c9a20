import type { Dependencies } from '../dependencies';
import type { FunctionOptions } from '../functionOptions';

export function createNotificationTriggers(
  _dependencies: Dependencies,
  _options: FunctionOptions,
): Record<string, unknown> {
  return {};
}
