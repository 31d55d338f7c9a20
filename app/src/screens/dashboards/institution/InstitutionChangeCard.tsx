import { summarizeInstitutionReport } from '@sopan/domain/reports/programmeResults';
import type { InstitutionReport } from '@sopan/domain/reports/types';
import { getMeanAttainment } from '@sopan/domain/scoring/attainment';
import type { ReactElement } from 'react';

import { useReads } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { describeInstitutionReport } from '../../../services/reports';
import { TermChangeCard, useTermsUpTo } from '../cards/TermChangeCard';

function getReportAttainment(
  report: InstitutionReport,
  programmeId: string | undefined,
): number | null {
  if (programmeId === undefined) return summarizeInstitutionReport(report).meanAttainment;
  return getMeanAttainment(report.summaryByProgrammeId[programmeId]?.poResults ?? []);
}

/** Mean PO attainment by term, of one programme or of the whole institution. */
export function InstitutionChangeCard({
  termId,
  programmeId,
}: {
  termId: string;
  programmeId?: string;
}): ReactElement {
  const { institutionId } = useSession();
  const { data: reports = [] } = useReads(
    useTermsUpTo(termId).map(({ id }) => describeInstitutionReport(institutionId, id)),
  );
  return (
    <TermChangeCard
      termId={termId}
      subtitle="Mean PO attainment by term"
      scale="level"
      getValue={({ id }) => {
        const report = reports.find((candidate) => candidate?.termId === id);
        return report ? getReportAttainment(report, programmeId) : null;
      }}
    />
  );
}
