import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createFileError } from '@sopan/domain/files/fileError';
import { MAX_LOGO_SIDE_PIXELS, MAX_LOGO_SIZE_BYTES } from '@sopan/domain/institution/schemas';

import type { CommandContext } from '../commands/types';
import { createId } from '../database';
import { type JobDefinition, startJob } from '../jobs/defineJob';
import { lockInstitution, writeInstitution } from './institutionDocuments';
import { validatePng } from './validatePng';

/** A job, so that the file goes only once the commit that stops using it has succeeded. */
export const deleteLogoJob: JobDefinition<{ logoPath: string }, null, null> = {
  kind: 'deleteLogo',
  async runStep({ dependencies }, { logoPath }) {
    await dependencies.fileStore.deleteFile(logoPath);
    return { doneCount: 1, totalCount: 1, result: null };
  },
};

function validateLogo(content: Buffer): void {
  if (content.length > MAX_LOGO_SIZE_BYTES) {
    throw createFileError(
      `sizeBytes=${content.length} exceeds ${MAX_LOGO_SIZE_BYTES}`,
      'Choose a picture smaller than 2 MB.',
    );
  }
  try {
    validatePng(content, MAX_LOGO_SIDE_PIXELS);
  } catch (error) {
    throw createFileError(
      `logo is not a usable PNG: ${String(error)}`,
      `This picture can't be used. Choose a PNG of up to ${MAX_LOGO_SIDE_PIXELS} pixels a side.`,
    );
  }
}

async function replaceLogo(context: CommandContext, logoPath: string | null): Promise<null> {
  const institution = await lockInstitution(context);
  writeInstitution(context, { ...institution, logoPath });
  if (institution.logoPath) startJob(context, deleteLogoJob, { logoPath: institution.logoPath });
  context.recordAudit('settings', logoPath ? 'Changed the logo' : 'Removed the logo');
  return null;
}

export async function saveLogo(
  context: CommandContext,
  { file }: CommandInput<'saveLogo'>,
): Promise<null> {
  const content = Buffer.from(file.base64, 'base64');
  validateLogo(content);
  const logoPath = `institutions/${context.institution.id}/logos/${createId()}.png`;
  await context.dependencies.fileStore.writeFile(logoPath, content, 'image/png');
  return replaceLogo(context, logoPath);
}

export function removeLogo(context: CommandContext): Promise<null> {
  return replaceLogo(context, null);
}
