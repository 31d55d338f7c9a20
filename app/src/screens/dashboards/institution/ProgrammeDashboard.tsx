import { listProgrammeCourses } from '@sopan/domain/reports/programmeResults';
import type { ProgrammeCourseEntry, ProgrammeReport } from '@sopan/domain/reports/types';
import {
  computePoResults,
  formatAttainment,
  getMeanAttainment,
} from '@sopan/domain/scoring/attainment';
import { formatList } from '@sopan/domain/text';
import { minBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ChartCard } from '../../../components/charts/ChartCard';
import { HeatMap, type HeatMapCell } from '../../../components/charts/HeatMap';
import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/ReadStates';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useProgrammeReport } from '../../../hooks/useReports';
import { useAppNavigation } from '../../../navigation/types';
import { AttainmentBadge, getAttainmentTone } from '../cards/AttainmentBadge';
import { ClassForecast } from '../cards/ClassForecast';
import { ClassProfileCards, hasMarks } from '../cards/ClassProfileCards';
import { NoAssessmentsState } from '../cards/NoDataStates';
import { PoAttainmentCard } from '../cards/PoAttainmentCard';
import type { ScopeDashboardProps } from '../scopeDashboard';
import { InstitutionChangeCard } from './InstitutionChangeCard';
import { ProgrammeAtRiskRows } from './ProgrammeAtRiskRows';
import { ProgrammeHero } from './ProgrammeHero';

interface CoursePoMapProps {
  report: ProgrammeReport;
  courses: ProgrammeCourseEntry[];
  onSelect: (courseId: string) => void;
}

function CoursePoMap({
  report: { outcomes, settings },
  courses,
  onSelect,
}: CoursePoMapProps): ReactElement {
  const rows = courses.map((course) => ({
    course,
    poResults: computePoResults(outcomes, course.coResults, settings.poMethod),
  }));
  const weakestRow = minBy(rows, ({ poResults }) => getMeanAttainment(poResults) ?? Infinity);

  function getCell(rowIndex: number, columnIndex: number): HeatMapCell {
    const row = rows[rowIndex];
    const po = row?.poResults[columnIndex];
    if (!row || !po || po.attainment === null) {
      const reason = po?.status === 'noMarks' ? 'no marks yet' : 'not mapped';
      return {
        text: '–',
        intensity: 0,
        accessibilityLabel: `${row?.course.code}, ${po?.code}: ${reason}`,
      };
    }
    return {
      text: formatAttainment(po.attainment),
      tone: getAttainmentTone(po.attainment),
      onPress: () => onSelect(row.course.courseId),
    };
  }

  return (
    <ChartCard
      title={`${weakestRow?.course.code} has the lowest PO attainment`}
      subtitle="Each course against each PO. A dash is not mapped, or has no marks yet."
    >
      <HeatMap
        rowLabels={courses.map(({ code }) => code)}
        columnLabels={outcomes.map(({ code }) => code)}
        getCell={getCell}
      />
    </ChartCard>
  );
}

function ProgrammeSoFar({ report }: { report: ProgrammeReport }): ReactElement {
  const navigation = useAppNavigation();
  const { summary, settings, termId, programmeId } = report;
  const courses = listProgrammeCourses(report);
  const openCourse = (courseId: string): void =>
    navigation.push('Dashboard', { scope: { kind: 'course', courseId }, termId });
  return (
    <>
      <ProgrammeHero programme={summary} termId={termId} />
      <PoAttainmentCard
        poResults={summary.poResults}
        settings={settings}
        onSelect={({ poId }) => navigation.push('PoDetail', { programmeId, termId, poId })}
      />
      {report.outcomes.length > 0 && (
        <CoursePoMap report={report} courses={courses} onSelect={openCourse} />
      )}
      <SectionHeader title="Courses" subtitle="With their mean CO level" />
      <RowGroup>
        {courses.map(({ courseId, code, title, faculty, coResults }) => (
          <ListRow
            key={courseId}
            title={title}
            subtitle={`${code} · ${
              formatList(
                faculty.map(({ name }) => name),
                2,
              ) || 'No faculty'
            }`}
            trailing={<AttainmentBadge attainment={getMeanAttainment(coResults)} />}
            hasChevron
            onPress={() => openCourse(courseId)}
          />
        ))}
      </RowGroup>
      <ClassProfileCards summary={summary} settings={settings} countedNoun="course enrolment" />
      <InstitutionChangeCard termId={termId} programmeId={programmeId} />
    </>
  );
}

export function ProgrammeDashboard({
  programmeId,
  termId,
  view,
}: ScopeDashboardProps & { programmeId: string }): ReactElement {
  return (
    <Loaded result={useProgrammeReport(termId, programmeId)}>
      {(report) => {
        if (!report || !hasMarks(report.summary)) return <NoAssessmentsState />;
        if (view === 'soFar') return <ProgrammeSoFar report={report} />;
        const { projectionDistribution, atRiskStudentIds } = report.summary;
        return (
          <ClassForecast
            spansCourses
            projectionDistribution={projectionDistribution}
            atRiskCount={atRiskStudentIds.length}
          >
            <ProgrammeAtRiskRows termId={termId} programmeId={programmeId} />
          </ClassForecast>
        );
      }}
    </Loaded>
  );
}
