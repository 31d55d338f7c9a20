import type { FigureSources } from '@sopan/domain/ranking/figures';

import { describeFacultyTable, describeYearlyFigures } from '../services/yearlyFigures';
import { combineResults, mapResult, type ReadResult } from './readResult';
import { useProgrammes } from './useProgrammes';
import { useOptionalDocument, useQuery } from './useRead';
import { useSession } from './useSession';

/** For admins: the institution's yearly figures and faculty table. */
export function useFigureSources(): ReadResult<FigureSources> {
  const { institutionId } = useSession();
  const facultyTable = useOptionalDocument(describeFacultyTable(institutionId));
  return combineResults({
    programmes: useProgrammes(),
    figures: useQuery(describeYearlyFigures(institutionId)),
    facultyRecords: mapResult(facultyTable, (table) => table?.records ?? []),
  });
}
