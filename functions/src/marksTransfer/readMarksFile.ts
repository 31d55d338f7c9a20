import type { CommandInput, CommandResult } from '@sopan/domain/commands/commandTable';
import { buildLayoutHints } from '@sopan/domain/marksTransfer/importColumns';
import { selectMarksWorksheets } from '@sopan/domain/marksTransfer/worksheets';
import { requireUnlockedAssessment } from '@sopan/domain/planning/planEditing';

import type { CommandContext } from '../commands/types';
import { readWorksheets } from '../files/readWorksheets';
import { readEditablePlan, readRoster } from '../planning/planDocuments';

export async function readMarksFile(
  context: CommandContext,
  { courseId, assessmentId, file }: CommandInput<'readMarksFile'>,
): Promise<CommandResult<'readMarksFile'>> {
  // Parsed first, so that the transaction holds no lock while a large workbook is read.
  const worksheets = await readWorksheets(file.fileName, Buffer.from(file.base64, 'base64'));
  const { plan } = await readEditablePlan(context, courseId);
  const { items } = requireUnlockedAssessment(plan, assessmentId);
  const hints = buildLayoutHints(await readRoster(context, courseId), items);
  return { worksheets: selectMarksWorksheets(worksheets, hints) };
}
