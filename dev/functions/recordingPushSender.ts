import path from 'node:path';

import type { PushMessage, PushSender } from '@sopan/functions/dependencies';

import { appendJsonLine, readJsonLines } from './jsonLines';

const LOG_FILE_NAME = 'push.jsonl';

/** Tokens with this prefix are reported as invalid, as those of an uninstalled app are. */
export const INVALID_TOKEN_PREFIX = 'invalid';

export function createRecordingPushSender(stateDirectory: string): PushSender {
  return {
    async sendPush(message) {
      if (message.token.startsWith(INVALID_TOKEN_PREFIX)) return 'invalidToken';
      appendJsonLine(path.join(stateDirectory, LOG_FILE_NAME), message);
      return 'sent';
    },
  };
}

export function readRecordedPushes(stateDirectory: string): PushMessage[] {
  return readJsonLines(path.join(stateDirectory, LOG_FILE_NAME));
}
