import type { Worksheet } from '@sopan/domain/files/types';
import type { EitherOrPair } from '@sopan/domain/marksTransfer/eitherOr';
import type { ColumnCorrection, ImportColumn } from '@sopan/domain/marksTransfer/importColumns';
import {
  buildImportPreview,
  DEFAULT_IMPORT_OPTIONS,
  type ImportPreview,
} from '@sopan/domain/marksTransfer/importPreview';
import type { ItemFields } from '@sopan/domain/planning/schemas';
import { omitBy, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { AssessmentData } from '../usePlanData';

export interface ImportEditor {
  preview: ImportPreview;
  erasesBlanks: boolean;
  /** The detected pairs that the user has not switched off. */
  acceptedPairs: EitherOrPair[];
  hasCorrections: boolean;
  setErasesBlanks: (erasesBlanks: boolean) => void;
  togglePair: (pair: EitherOrPair) => void;
  correctColumn: (column: ImportColumn, correction: ColumnCorrection) => void;
  /** `fillsOthers` also gives these values to every draft that lacks them. */
  completeDraft: (column: ImportColumn, fields: ItemFields, fillsOthers: boolean) => void;
}

/** The preview follows the stored marks live, so it shows what confirming would change now. */
export function useImportPreview(
  worksheet: Worksheet,
  { assessment, plan: { outcomes }, roster, records }: AssessmentData,
): ImportEditor {
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const [declinedPairKeys, setDeclinedPairKeys] = useState<string[]>([]);
  const preview = useMemo(
    () => buildImportPreview(worksheet, { assessment, outcomes, roster, records }, options),
    [worksheet, assessment, outcomes, roster, records, options],
  );

  function correctColumn(
    { detected: { columnIndex } }: ImportColumn,
    correction: ColumnCorrection,
  ): void {
    if (correction.role === 'rollNumber')
      return setOptions({ ...options, rollNumberColumnIndex: columnIndex });
    // An item has one column, so choosing it here takes it from any other.
    const others = omitBy(
      options.corrections,
      ({ itemId }) => itemId !== undefined && itemId === correction.itemId,
    );
    setOptions({
      ...options,
      corrections: { ...others, [columnIndex]: correction } as typeof options.corrections,
    });
  }

  function completeDraft(column: ImportColumn, fields: ItemFields, fillsOthers: boolean): void {
    const corrections = { ...options.corrections };
    for (const { detected, item } of fillsOthers ? preview.columns : []) {
      if (!item) continue;
      const draft = {
        ...corrections[detected.columnIndex]?.draft,
        ...(item.maxMarks === null && { maxMarks: fields.maxMarks }),
        // A CO that the sheet names but the course lacks is not this column's to replace.
        ...(item.coIds.length + detected.coCodes.length === 0 && { coIds: fields.coIds }),
        ...(item.bloomLevel === null && { bloomLevel: fields.bloomLevel }),
      };
      corrections[detected.columnIndex] = { role: 'marks', draft };
    }
    corrections[column.detected.columnIndex] = { role: 'marks', draft: fields };
    setOptions({ ...options, corrections });
  }

  return {
    preview,
    erasesBlanks: options.erasesBlanks,
    acceptedPairs: preview.eitherOrPairs.filter((pair) => !declinedPairKeys.includes(pair.join())),
    hasCorrections: options !== DEFAULT_IMPORT_OPTIONS,
    setErasesBlanks: (erasesBlanks) => setOptions({ ...options, erasesBlanks }),
    togglePair: (pair) => setDeclinedPairKeys(xor(declinedPairKeys, [pair.join()])),
    correctColumn,
    completeDraft,
  };
}
