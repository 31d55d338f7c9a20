import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { DEFAULT_FORM_ITEMS } from '@sopan/domain/feedback/defaultForms';
import { feedbackFormCollection } from '@sopan/domain/feedback/types';

import type { CommandContext } from '../commands/types';
import { getReference } from '../database';
import { getDigest } from '../hashing';

export async function saveFeedbackForm(
  { transaction, institution, recordAudit }: CommandContext,
  { kind, items }: CommandInput<'saveFeedbackForm'>,
): Promise<null> {
  const identifiedItems = items.map(({ label, statement }) => {
    const defaultItem = DEFAULT_FORM_ITEMS[kind].find(
      (item) => item.label === label && item.statement === statement,
    );
    return defaultItem ?? { id: getDigest([label, statement]), label, statement };
  });
  const path = feedbackFormCollection.getDocumentPath(institution.id, kind);
  transaction.set(getReference(path), { kind, items: identifiedItems });
  const formName = kind === 'course' ? 'course feedback form' : 'skills rubric';
  recordAudit('settings', `Changed the items of the ${formName}.`);
  return null;
}
