import { createSmtpMailer } from '@sopan/functions/adapters/smtpMailer';
import type { Dependencies } from '@sopan/functions/dependencies';

import { LOOPBACK_HOST, PORTS } from '../emulators/addresses';
import { createDirectoryFileStore } from './directoryFileStore';
import { createRecordingPushSender } from './recordingPushSender';

/** `linkHost` is the address at which the phone or browser reaches this computer. */
export function createDevDependencies(
  stateDirectory: string,
  linkHost: string = LOOPBACK_HOST,
): Dependencies {
  return {
    mailer: createSmtpMailer(() => ({
      url: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      fromAddress: 'Sopan <no-reply@sopan.test>',
    })),
    fileStore: createDirectoryFileStore(stateDirectory, `http://${linkHost}:${PORTS.files}`),
    pushSender: createRecordingPushSender(stateDirectory),
    getNow: Date.now,
    getHashKey: () => 'development-hash-key',
  };
}
