import { formatPercentage } from '@sopan/domain/numbers';
import { AT_RISK_PCT, isAtRisk } from '@sopan/domain/prediction';
import { explainPoAttainment } from '@sopan/domain/reports/explanations';
import { listCourseQuestions } from '@sopan/domain/reports/insights';
import type { CourseReport, CourseStudentRow } from '@sopan/domain/reports/types';
import { getMeanAttainment, getPoContributions } from '@sopan/domain/scoring/attainment';
import { getBandIndex, getDistribution } from '@sopan/domain/scoring/distribution';
import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useCourseOfferings } from '../../../hooks/useReports';
import { useAppNavigation } from '../../../navigation/types';
import { AT_RISK_TITLE, ClassForecast } from '../cards/ClassForecast';
import { ClassProfileCards, hasMarks } from '../cards/ClassProfileCards';
import { describeBand } from '../cards/DistributionCard';
import { ExplanationButton } from '../cards/Explanation';
import { NoAssessmentsState } from '../cards/NoDataStates';
import { PoAttainmentCard } from '../cards/PoAttainmentCard';
import { type StudentFigure, StudentRows, StudentSheet } from '../cards/StudentRows';
import { TermChangeCard } from '../cards/TermChangeCard';
import type { ScopeDashboardProps } from '../scopeDashboard';
import { CoAttainmentCard } from './CoAttainmentCard';
import { QuestionsCard } from './QuestionsCard';

type RankedStudent = StudentFigure & { valuePct: number };

/** The students who have the view's figure, lowest first. */
function rankStudents(
  rows: CourseStudentRow[],
  view: ScopeDashboardProps['view'],
): RankedStudent[] {
  const students = rows.flatMap(
    ({ studentId, name, rollNumber, scorePct, prediction }): RankedStudent[] => {
      const valuePct = view === 'soFar' ? scorePct : (prediction?.projectedPct ?? null);
      if (valuePct === null) return [];
      const tone = isAtRisk({ projectedPct: valuePct }) ? 'danger' : 'primary';
      return [
        {
          studentId,
          name,
          subtitle: rollNumber,
          valuePct,
          tone,
          figure: formatPercentage(valuePct, [AT_RISK_PCT]),
        },
      ];
    },
  );
  return sortBy(students, ['valuePct']);
}

function CourseSoFar({
  report,
  onSelectBand,
}: {
  report: CourseReport;
  onSelectBand: (bandIndex: number) => void;
}): ReactElement {
  const { settings, poResults, coResults, termId } = report;
  const { data: offerings = [] } = useCourseOfferings(report);
  const poSteps = poResults
    .filter(({ status }) => status === 'computed')
    .flatMap(({ poId, code }) =>
      explainPoAttainment(getPoContributions(coResults, poId), settings).map((step) => ({
        ...step,
        label: `${code} · ${step.label}`,
      })),
    );
  return (
    <>
      <CoAttainmentCard report={report} />
      <QuestionsCard report={report} questions={listCourseQuestions(report)} />
      <PoAttainmentCard poResults={poResults} settings={settings}>
        {poSteps.length > 0 && <ExplanationButton topic="PO attainment" steps={poSteps} />}
      </PoAttainmentCard>
      <ClassProfileCards
        summary={report}
        settings={settings}
        countedNoun="student"
        onSelectBand={onSelectBand}
      />
      <TermChangeCard
        termId={termId}
        subtitle={`Mean CO level of ${report.code} by term`}
        scale="level"
        getValue={({ id }) =>
          getMeanAttainment(offerings.find((offering) => offering.termId === id)?.coResults ?? [])
        }
      />
    </>
  );
}

export function CourseDashboard({
  report,
  view,
}: {
  report: CourseReport | null;
  view: ScopeDashboardProps['view'];
}): ReactElement {
  const navigation = useAppNavigation();
  const [bandIndex, setBandIndex] = useState<number | null>(null);
  if (!report || !hasMarks(report)) return <NoAssessmentsState />;
  const students = rankStudents(report.students, view);
  const openStudent = (studentId: string): void =>
    navigation.push('StudentCourse', { studentId, courseId: report.courseId });
  return (
    <>
      {view === 'soFar' ? (
        <CourseSoFar report={report} onSelectBand={setBandIndex} />
      ) : (
        <ClassForecast
          spansCourses={false}
          projectionDistribution={getDistribution(students.map(({ valuePct }) => valuePct))}
          atRiskCount={report.atRiskCount}
          onSelectBand={setBandIndex}
        >
          <StudentRows
            title={AT_RISK_TITLE}
            students={students.slice(0, report.atRiskCount)}
            onSelect={openStudent}
          />
        </ClassForecast>
      )}
      {bandIndex !== null && (
        <StudentSheet
          title={`Students at ${describeBand(bandIndex)}`}
          students={students.filter(({ valuePct }) => getBandIndex(valuePct) === bandIndex)}
          onSelect={openStudent}
          onClose={() => setBandIndex(null)}
        />
      )}
    </>
  );
}
