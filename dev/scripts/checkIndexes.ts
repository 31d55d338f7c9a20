import { checkIndexes } from '../checks/checkIndexes';
import { requireRunningBackend } from '../emulators/backend';
import { parseOptions } from '../processes/parseOptions';
import { runScript } from '../processes/runScript';

runScript(async () => {
  const { values } = parseOptions({ options: { write: { type: 'boolean' } } });
  await requireRunningBackend();
  return (await checkIndexes({ writesMissing: values.write })) ? 0 : 1;
});
