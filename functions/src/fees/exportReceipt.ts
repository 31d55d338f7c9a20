import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { formatReceiptNumber } from '@sopan/domain/fees/payments';
import { feePaymentCollection } from '@sopan/domain/fees/types';
import type { FileLink } from '@sopan/domain/files/types';
import { getFirestore } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { requireDocument } from '../database';
import { buildFileName, publishTemporaryFile } from '../files/fileLinks';
import { readBranding } from '../pdf/logo';
import { assertFeeAccess } from './feeStudents';
import { renderReceipt } from './renderReceipt';

export async function exportReceipt(
  context: CommandContext,
  { paymentId }: CommandInput<'exportReceipt'>,
): Promise<FileLink> {
  const { dependencies, institution } = context;
  const path = feePaymentCollection.getDocumentPath(institution.id, paymentId);
  const payment = await requireDocument(getFirestore(), path, 'receipt');
  assertFeeAccess(context, payment.studentId);
  const branding = await readBranding(dependencies.fileStore, institution);
  return publishTemporaryFile(dependencies, institution.id, {
    fileName: buildFileName(`Receipt ${formatReceiptNumber(payment.receiptNumber)}`, 'pdf'),
    content: await renderReceipt(payment, institution, branding),
  });
}
