import path from 'node:path';

import type { Mail } from '@sopan/functions/dependencies';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { STATE_DIRECTORY } from '../directories';
import { appendJsonLine, readJsonLines } from '../functions/jsonLines';

const MAIL_LOG_PATH = path.join(STATE_DIRECTORY, 'mail.jsonl');

/** Mail to a local part with this prefix is rejected, as it is for a mailbox that does not exist. */
export const REJECTED_RECIPIENT_PREFIX = 'rejected';

/** An SMTP server that delivers nothing. */
export function createMailSink(onMail: (mail: Mail) => void): SMTPServer {
  return new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const isRejected = address.startsWith(REJECTED_RECIPIENT_PREFIX);
      done(isRejected ? new Error(`No mailbox for address=${address}`) : null);
    },
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        session.envelope.rcptTo.forEach(({ address }) => onMail({ to: address, subject, text }));
        done();
      }, done);
    },
  });
}

export function recordMail(mail: Mail): void {
  appendJsonLine(MAIL_LOG_PATH, mail);
}

/** The mail that `address` has received, oldest first. */
export function readMail(address: string): Mail[] {
  return readJsonLines<Mail>(MAIL_LOG_PATH).filter(({ to }) => to === address);
}

export function findSignInCode({ subject }: Mail): string | null {
  return /^(\d+) is your Sopan sign-in code/.exec(subject)?.[1] ?? null;
}
