import {
  getStudentPoPct,
  type StudentSummary,
  summarizeStudentReport,
} from '@sopan/domain/reports/studentSummary';
import type { StudentCourseResult } from '@sopan/domain/reports/types';
import { getDistribution } from '@sopan/domain/scoring/distribution';
import { formatCount } from '@sopan/domain/text';
import { clamp, maxBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Card } from '../../../components/Card';
import { ChartCard } from '../../../components/charts/ChartCard';
import { TargetBars } from '../../../components/charts/TargetBars';
import { IconButton } from '../../../components/IconButton';
import { Metric } from '../../../components/Metric';
import { Loaded } from '../../../components/ReadStates';
import { Row } from '../../../components/Stack';
import { useDocument, useQuery } from '../../../hooks/useRead';
import { useStudentSummary, useTermSettings } from '../../../hooks/useReports';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { describeProgramme } from '../../../services/programmes';
import { describeStudentHistory } from '../../../services/reports';
import { AttendanceCard } from '../cards/AttendanceCard';
import { BloomCard } from '../cards/BloomCard';
import { DistributionCard } from '../cards/DistributionCard';
import { NoAssessmentsState } from '../cards/NoDataStates';
import { buildScoreBar } from '../cards/scoreBar';
import { TermChangeCard } from '../cards/TermChangeCard';
import type { ScopeDashboardProps } from '../scopeDashboard';
import { CourseForecastCard } from './CourseForecastCard';
import { MarksSoFarHero } from './MarksSoFarHero';
import { ProjectionHero } from './ProjectionHero';
import { StudentCoCard } from './StudentCoCard';

const TARGET_STEP_PCT = 5;
const MIN_TARGET_PCT = 40;

interface ViewProps {
  studentId: string;
  termId: string;
  summary: StudentSummary;
}

/** The POs of the programme that most of the student's courses belong to. */
function StudentPoCard({
  courses,
  thresholdPct,
}: {
  courses: StudentCourseResult[];
  thresholdPct: number;
}): ReactElement | null {
  const { institutionId } = useSession();
  const listCoursesOf = (id: string | undefined): StudentCourseResult[] =>
    courses.filter(({ programmeId }) => programmeId === id);
  const programmeId = maxBy(
    courses,
    (course) => listCoursesOf(course.programmeId).length,
  )?.programmeId;
  const { data: programme } = useDocument(
    programmeId ? describeProgramme(institutionId, programmeId) : null,
  );
  const outcomes = (programme?.outcomes ?? []).flatMap((outcome) => {
    const scorePct = getStudentPoPct(listCoursesOf(programmeId), outcome.id);
    return scorePct === null ? [] : [{ ...outcome, scorePct }];
  });
  const strongest = maxBy(outcomes, ({ scorePct }) => scorePct);
  if (!strongest) return null;
  return (
    <ChartCard
      title={`${strongest.code} is the strongest programme outcome`}
      subtitle={strongest.statement}
    >
      <TargetBars
        bars={outcomes.map(({ code, scorePct }) => buildScoreBar(code, scorePct, thresholdPct))}
      />
    </ChartCard>
  );
}

function StudentSoFar({ studentId, termId, summary }: ViewProps): ReactElement {
  const { institutionId } = useSession();
  const navigation = useAppNavigation();
  const { coThresholdPct, minAttendancePct } = useTermSettings(termId);
  const { data: history = [] } = useQuery(describeStudentHistory(institutionId, studentId));
  const scoresPct = summary.courses
    .flatMap(({ assessments }) => assessments)
    .flatMap(({ status, scorePct }) => (status === 'complete' ? [scorePct] : []));
  return (
    <>
      <MarksSoFarHero courses={summary.courses} />
      {summary.courses.map((course) => (
        <StudentCoCard
          key={course.courseId}
          course={course}
          thresholdPct={coThresholdPct}
          onOpen={() => navigation.push('StudentCourse', { studentId, courseId: course.courseId })}
        />
      ))}
      <StudentPoCard courses={summary.courses} thresholdPct={coThresholdPct} />
      {scoresPct.length > 0 && (
        <DistributionCard
          noun="Marks"
          subtitle={`Marks distribution · ${formatCount(scoresPct.length, 'assessment')}`}
          counts={getDistribution(scoresPct)}
        />
      )}
      <BloomCard profile={summary.bloomProfile} thresholdPct={coThresholdPct} />
      <AttendanceCard total={summary.attendance} minimumPct={minAttendancePct} />
      <TermChangeCard
        termId={termId}
        subtitle="Final or projected percentage by term"
        scale="percent"
        getValue={({ id }) => {
          const report = history.find((candidate) => candidate.termId === id);
          return (report && summarizeStudentReport(report).prediction?.projectedPct) ?? null;
        }}
      />
    </>
  );
}

function StudentForecast({ termId, summary }: ViewProps): ReactElement {
  const settings = useTermSettings(termId);
  const clampTarget = (valuePct: number): number => clamp(valuePct, MIN_TARGET_PCT, 100);
  const [targetPct, setTargetPct] = useState(() =>
    clampTarget(
      Math.ceil((summary.prediction?.projectedPct ?? settings.coThresholdPct) / TARGET_STEP_PCT) *
        TARGET_STEP_PCT,
    ),
  );
  return (
    <>
      <ProjectionHero summary={summary} />
      <Card>
        <Metric
          label="Target for each course"
          value={`${targetPct}%`}
          trailing={
            <Row>
              <IconButton
                isFilled
                tone="primary"
                icon="remove"
                label="Lower the target"
                onPress={() => setTargetPct(clampTarget(targetPct - TARGET_STEP_PCT))}
              />
              <IconButton
                isFilled
                tone="primary"
                icon="add"
                label="Raise the target"
                onPress={() => setTargetPct(clampTarget(targetPct + TARGET_STEP_PCT))}
              />
            </Row>
          }
        />
      </Card>
      {summary.courses.map((course) => (
        <CourseForecastCard
          key={course.courseId}
          course={course}
          settings={settings}
          targetPct={targetPct}
        />
      ))}
    </>
  );
}

export function StudentDashboard({
  studentId,
  termId,
  view,
}: ScopeDashboardProps & { studentId: string }): ReactElement {
  const View = view === 'soFar' ? StudentSoFar : StudentForecast;
  return (
    <Loaded result={useStudentSummary(studentId, termId)}>
      {(summary) =>
        summary.courses.some(({ total }) => total.maxMarks > 0) ? (
          <View studentId={studentId} termId={termId} summary={summary} />
        ) : (
          <NoAssessmentsState />
        )
      }
    </Loaded>
  );
}
