import { parseArgs } from 'node:util';

import { emailSchema } from '@sopan/domain/schemas';
import * as yup from 'yup';

import { buildInvitationMail } from '../src/access/invitationMail';
import { createId } from '../src/database';
import type { Mailer } from '../src/dependencies';
import { createInstitution } from '../src/institution/createInstitution';

const MAX_NAME_LENGTH = 100;

const optionsSchema = yup.object({
  name: yup.string().trim().required().max(MAX_NAME_LENGTH),
  'admin-name': yup.string().trim().required().max(MAX_NAME_LENGTH),
  'admin-email': emailSchema,
});

function parseOptions(args: string[]): yup.InferType<typeof optionsSchema> {
  const option = { type: 'string' } as const;
  const options = { name: option, 'admin-name': option, 'admin-email': option };
  try {
    return optionsSchema.validateSync(parseArgs({ args, options }).values);
  } catch (error) {
    throw new Error(
      `${(error as Error).message}\nUsage: --name "College" --admin-name "Full name" --admin-email address`,
    );
  }
}

/** Prints the outcome and resolves to the exit code. The default Firebase app must exist. */
export async function runCreateInstitutionCommand(args: string[], mailer: Mailer): Promise<number> {
  try {
    const { name, 'admin-name': adminName, 'admin-email': adminEmail } = parseOptions(args);
    const fields = { id: createId(), name, adminName, adminEmail, createdAt: Date.now() };
    const { institution, admin } = await createInstitution(fields);
    console.log(`Created ${name} (id ${institution.id}). ${adminEmail} can sign in now.`);

    const invitation = buildInvitationMail(institution, { ...admin, email: adminEmail });
    await mailer.sendMail(invitation).then(
      () => console.log('The invitation was sent.'),
      (error: Error) => console.error(`The invitation was not sent: ${error.message}`),
    );
    return 0;
  } catch (error) {
    console.error((error as Error).message);
    return 1;
  }
}
