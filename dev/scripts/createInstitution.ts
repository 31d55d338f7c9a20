import { runCreateInstitutionCommand } from '../../functions/scripts/createInstitutionCommand';
import { STATE_DIRECTORY } from '../directories';
import { PORTS } from '../emulators/addresses';
import { connectAdminApp } from '../emulators/adminApp';
import { createDevDependencies } from '../functions/devDependencies';
import { isPortInUse } from '../processes/prerequisites';
import { runScript, UsageError } from '../processes/runScript';

runScript(async () => {
  if (!(await isPortInUse(PORTS.firestore))) {
    throw new UsageError('The emulators are not running. Start them with "npm run dev".');
  }
  connectAdminApp();
  const { mailer } = createDevDependencies(STATE_DIRECTORY);
  return runCreateInstitutionCommand(process.argv.slice(2), mailer);
});
