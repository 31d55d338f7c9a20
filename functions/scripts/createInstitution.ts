import { initializeApp } from 'firebase-admin/app';

import { createSmtpMailer } from '../src/adapters/smtpMailer';
import { runCreateInstitutionCommand } from './createInstitutionCommand';

function requireVariable(name: string): string {
  const value = process.env[name];
  if (value) return value;
  console.error(`Set ${name}. For the emulators, run "npm run create-institution:emulators".`);
  process.exit(1);
}

const projectId = requireVariable('GCLOUD_PROJECT');
const smtpSettings = {
  url: requireVariable('SMTP_URL'),
  fromAddress: requireVariable('MAIL_FROM'),
};

initializeApp({ projectId });

void runCreateInstitutionCommand(
  process.argv.slice(2),
  createSmtpMailer(() => smtpSettings),
).then((exitCode) => process.exit(exitCode));
