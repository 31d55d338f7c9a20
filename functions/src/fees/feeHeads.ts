import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createNotFoundError, RefusalError } from '@sopan/domain/errors';
import { formatRupees } from '@sopan/domain/fees/money';
import {
  feeDueCollection,
  type FeeHead,
  feeHeadCollection,
  MAX_FEE_HEAD_COUNT,
} from '@sopan/domain/fees/types';
import { normalizeHeading } from '@sopan/domain/files/columns';

import type { CommandContext } from '../commands/types';
import { createId, getCollection, getReference, type Reader, requireDocument } from '../database';

export async function readFeeHeads(institutionId: string): Promise<FeeHead[]> {
  const { docs } = await getCollection(feeHeadCollection.getPath(institutionId)).get();
  return docs.map((document) => document.data());
}

export function requireFeeHead(
  reader: Reader,
  institutionId: string,
  feeHeadId: string,
): Promise<FeeHead> {
  const path = feeHeadCollection.getDocumentPath(institutionId, feeHeadId);
  return requireDocument(reader, path, 'fee head');
}

export async function saveFeeHead(
  { transaction, institution, recordAudit }: CommandContext,
  { feeHeadId, name, amountPaise }: CommandInput<'saveFeeHead'>,
): Promise<{ feeHeadId: string }> {
  const { docs } = await transaction.get(getCollection(feeHeadCollection.getPath(institution.id)));
  const otherHeads = docs.map((document) => document.data()).filter(({ id }) => id !== feeHeadId);
  if (feeHeadId !== null && otherHeads.length === docs.length) {
    throw createNotFoundError('fee head', `feeHeadId=${feeHeadId}`);
  }
  if (otherHeads.length >= MAX_FEE_HEAD_COUNT) {
    throw new RefusalError('failed-precondition', `feeHeadCount=${docs.length} is the limit`, {
      userMessage: `A college can have at most ${MAX_FEE_HEAD_COUNT} fee heads.`,
    });
  }
  // The dues import matches names in this form.
  const namesake = otherHeads.find(
    (head) => normalizeHeading(head.name) === normalizeHeading(name),
  );
  if (namesake) {
    throw new RefusalError('invalid-argument', `name is used by feeHeadId=${namesake.id}`, {
      userMessage: `There is already a fee head named ${namesake.name}.`,
      fieldName: 'name',
    });
  }

  const id = feeHeadId ?? createId();
  const path = feeHeadCollection.getDocumentPath(institution.id, id);
  transaction.set(getReference(path), { id, name, amountPaise });
  const verb = feeHeadId === null ? 'Added' : 'Changed';
  recordAudit('fees', `${verb} the fee head ${name} (${formatRupees(amountPaise)}).`);
  return { feeHeadId: id };
}

export async function deleteFeeHead(
  { transaction, institution, recordAudit }: CommandContext,
  { feeHeadId }: CommandInput<'deleteFeeHead'>,
): Promise<null> {
  const { name } = await requireFeeHead(transaction, institution.id, feeHeadId);
  const dues = getCollection(feeDueCollection.getPath(institution.id));
  if (!(await transaction.get(dues.where('feeHeadId', '==', feeHeadId).limit(1))).empty) {
    throw new RefusalError('failed-precondition', `feeHeadId=${feeHeadId} has dues`, {
      userMessage: `Students have been billed ${name}, so it stays for the records.`,
    });
  }
  transaction.delete(getReference(feeHeadCollection.getDocumentPath(institution.id, feeHeadId)));
  recordAudit('fees', `Deleted the fee head ${name}.`);
  return null;
}
