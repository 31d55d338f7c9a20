import { checkBundles } from '../checks/checkBundles';
import { runScript } from '../processes/runScript';

runScript(async () => ((await checkBundles()) ? 0 : 1));
