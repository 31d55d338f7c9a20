import { runCreateInstitutionCommand } from '../../functions/scripts/createInstitutionCommand';
import { STATE_DIRECTORY } from '../directories';
import { connectAdminApp } from '../emulators/adminApp';
import { requireRunningBackend } from '../emulators/backend';
import { createDevDependencies } from '../functions/devDependencies';
import { runScript } from '../processes/runScript';

runScript(async () => {
  await requireRunningBackend();
  connectAdminApp();
  const { mailer } = createDevDependencies(STATE_DIRECTORY);
  return runCreateInstitutionCommand(process.argv.slice(2), mailer);
});
