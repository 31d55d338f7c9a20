import type { FileLink } from '@sopan/domain/files/types';
import type { Mail, PushMessage } from '@sopan/functions/dependencies';

import { STATE_DIRECTORY } from '../../dev/directories';
import { findSignInCode, readMail } from '../../dev/emulators/mailSink';
import { readRecordedPushes } from '../../dev/functions/recordingPushSender';
import { waitUntil } from './waitUntil';

export { readMail };

/** Returns the newest mail once `address` has received at least `mailCount`. */
export function waitForMail(address: string, mailCount = 1): Promise<Mail> {
  return waitUntil(
    () =>
      readMail(address)
        .slice(mailCount - 1)
        .at(-1) ?? null,
  );
}

/** Returns the newest code once `address` has received at least `codeCount`. */
export function waitForSignInCode(address: string, codeCount = 1): Promise<string> {
  return waitUntil(() => {
    const codes = readMail(address).flatMap((mail) => findSignInCode(mail) ?? []);
    return codes.slice(codeCount - 1).at(-1) ?? null;
  });
}

export function readPushes(token: string): PushMessage[] {
  return readRecordedPushes(STATE_DIRECTORY).filter((message) => message.token === token);
}

export async function downloadFile({ url }: Pick<FileLink, 'url'>): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
