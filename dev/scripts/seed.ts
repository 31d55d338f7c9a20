import { requireRunningBackend } from '../emulators/backend';
import { runScript } from '../processes/runScript';
import { seedDatabase } from '../seed/seedDatabase';

runScript(async () => {
  await requireRunningBackend();
  const { isComplete } = await seedDatabase();
  return isComplete ? 0 : 1;
});
