import { explainPoAttainment } from '@sopan/domain/reports/explanations';
import { listProgrammeCourses } from '@sopan/domain/reports/programmeResults';
import type { PoResult, ProgrammeReport } from '@sopan/domain/reports/types';
import {
  formatAttainment,
  getPoContributions,
  isBelowTarget,
  MAX_LEVEL,
} from '@sopan/domain/scoring/attainment';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/Card';
import { ChartCard } from '../../../components/charts/ChartCard';
import { IconTile } from '../../../components/IconTile';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { mapResult } from '../../../hooks/readResult';
import { useProgrammeReport } from '../../../hooks/useReports';
import type { RouteProps } from '../../../navigation/types';
import { AttainmentBadge } from '../cards/AttainmentBadge';
import { CreateActionButton } from '../cards/CreateActionButton';
import { EXPLANATION_TITLE, ExplanationSteps } from '../cards/Explanation';

interface CourseCo {
  courseId: string;
  courseTitle: string;
  coId: string;
  code: string;
  attainment: number;
  strength: number;
}

function listMappedCos(report: ProgrammeReport | null, poId: string): CourseCo[] {
  const courseCos = (report ? listProgrammeCourses(report) : []).flatMap(
    ({ courseId, title, coResults }) =>
      getPoContributions(coResults, poId).map(({ coResult: { coId, code }, ...contribution }) => ({
        courseId,
        courseTitle: title,
        coId,
        code,
        ...contribution,
      })),
  );
  return sortBy(courseCos, ['attainment', ({ strength }) => -strength]);
}

function PoSummary({ report, po }: { report: ProgrammeReport; po: PoResult }): ReactElement {
  const courseCos = listMappedCos(report, po.poId);
  return (
    <>
      <HeroCard>
        <Metric
          label={`Target ${formatAttainment(po.target)}`}
          value={formatAttainment(po.attainment)}
          suffix={`of ${MAX_LEVEL}`}
          trailing={
            po.attainment !== null && (
              <Badge label={isBelowTarget(po) ? 'Below target' : 'Meets target'} />
            )
          }
        />
        <Text>{report.outcomes.find(({ id }) => id === po.poId)?.statement}</Text>
      </HeroCard>
      {courseCos.length > 0 && (
        <>
          <ChartCard title={EXPLANATION_TITLE}>
            <ExplanationSteps steps={explainPoAttainment(courseCos, report.settings)} />
          </ChartCard>
          <SectionHeader title="COs behind it" subtitle="Lowest level first" />
        </>
      )}
    </>
  );
}

export function PoDetailScreen({ route, navigation }: RouteProps<'PoDetail'>): ReactElement {
  const { programmeId, termId, poId } = route.params;
  const result = useProgrammeReport(termId, programmeId);
  const report = result.data;
  const po = report?.summary.poResults.find((candidate) => candidate.poId === poId);
  return (
    <ListScreen
      title={po?.code ?? 'Programme outcome'}
      subtitle={report?.summary.name}
      actions={po && <CreateActionButton subject={{ kind: 'po', programmeId, termId, poId }} />}
      header={report && po && <PoSummary report={report} po={po} />}
      result={mapResult(result, (loadedReport) => listMappedCos(loadedReport, poId))}
      getKey={({ courseId, coId }) => `${courseId}/${coId}`}
      renderItem={({ courseId, courseTitle, coId, code, attainment, strength }) => (
        <ListRow
          leading={<IconTile text={code} />}
          title={courseTitle}
          subtitle={`Strength ${strength}`}
          trailing={<AttainmentBadge attainment={attainment} />}
          hasChevron
          onPress={() => navigation.push('CoDetail', { courseId, coId })}
        />
      )}
      empty={{
        icon: 'git-network',
        title: po?.status === 'noMarks' ? 'No marks yet' : 'Not mapped',
        message: 'A PO gets its figure from the assessed COs that faculty map to it.',
      }}
    />
  );
}
