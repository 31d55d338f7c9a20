import path from 'node:path';

import { PORT_OFFSET } from './emulators/addresses';

export const ROOT_DIRECTORY = path.join(__dirname, '..');

/** The mail, files, push messages and logs of the running emulators. Emptied at each start. */
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', `emulators-${PORT_OFFSET}`);
