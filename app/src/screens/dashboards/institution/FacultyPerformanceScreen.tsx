import { formatRating, summarizeFeedback } from '@sopan/domain/feedback/summaries';
import type { FeedbackReport } from '@sopan/domain/feedback/types';
import { type FacultyPerformance, listFacultyPerformance } from '@sopan/domain/reports/insights';
import { listProgrammeCourses } from '@sopan/domain/reports/programmeResults';
import { formatAttainment } from '@sopan/domain/scoring/attainment';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Row, Stack } from '../../../components/Stack';
import { TermPicker } from '../../../components/TermPicker';
import { Text } from '../../../components/Text';
import { combineResults, mapResult } from '../../../hooks/readResult';
import { useOptionalDocument, useReads } from '../../../hooks/useRead';
import { useInstitutionSummary } from '../../../hooks/useReports';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { describeActionTally } from '../../../services/actions';
import { describeProgrammeFeedback } from '../../../services/feedback';
import { describeProgrammeReport } from '../../../services/reports';
import type { Tone } from '../../../theme/colors';
import { getAttainmentTone } from '../cards/AttainmentBadge';
import { CreateActionButton } from '../cards/CreateActionButton';

function Figure({
  label,
  value,
  tone,
}: {
  label: string;
  value: string | number;
  tone?: Tone;
}): ReactElement {
  // Two to a row on a narrow screen.
  const flexBasis = useIsNarrow() ? '40%' : '20%';
  return (
    <Stack accessible aria-label={`${label}: ${value}`} gap={2} style={{ flexGrow: 1, flexBasis }}>
      <Text variant="section" tone={tone}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Stack>
  );
}

interface FacultyCardProps extends FacultyPerformance {
  termId: string;
  closedActionCount: number;
  feedbackReports: FeedbackReport[];
}

function FacultyCard({
  faculty,
  courses,
  meanAttainment,
  pendingAssessmentCount,
  termId,
  closedActionCount,
  feedbackReports,
}: FacultyCardProps): ReactElement {
  const { isModuleEnabled } = useSession();
  const navigation = useAppNavigation();
  const feedback = summarizeFeedback(
    feedbackReports.filter(({ facultyIds }) => facultyIds.includes(faculty.id)),
  );
  return (
    <Card>
      <ListRow
        leading={<Avatar name={faculty.name} />}
        title={faculty.name}
        trailing={
          <CreateActionButton subject={{ kind: 'faculty', facultyId: faculty.id, termId }} />
        }
      />
      <Row wraps align="flex-start">
        <Figure
          label="Mean CO level"
          value={formatAttainment(meanAttainment)}
          tone={getAttainmentTone(meanAttainment)}
        />
        <Figure
          label="Marks pending"
          value={pendingAssessmentCount}
          tone={pendingAssessmentCount > 0 ? 'warning' : undefined}
        />
        {isModuleEnabled('actions') && <Figure label="Actions closed" value={closedActionCount} />}
        {isModuleEnabled('feedback') && (
          <Figure label="Rating out of 5" value={feedback ? formatRating(feedback.score) : '–'} />
        )}
      </Row>
      <Row wraps>
        {courses.map(({ courseId, code, title }) => (
          <Chip
            key={courseId}
            icon="stats-chart"
            label={code}
            accessibilityLabel={title}
            onPress={() =>
              navigation.push('Dashboard', { scope: { kind: 'course', courseId }, termId })
            }
          />
        ))}
      </Row>
    </Card>
  );
}

export function FacultyPerformanceScreen({
  route,
  navigation,
}: RouteProps<'FacultyPerformance'>): ReactElement {
  const { termId } = route.params;
  const { institutionId, today, isModuleEnabled } = useSession();
  const [searchText, setSearchText] = useState('');
  const summary = useInstitutionSummary(termId);
  const programmeIds = summary.data?.programmes.map(({ programmeId }) => programmeId) ?? [];
  const feedbackProgrammeIds = isModuleEnabled('feedback') ? programmeIds : [];
  const reports = useReads(
    programmeIds.map((id) => describeProgrammeReport(institutionId, termId, id)),
  );
  const feedback = useReads(
    feedbackProgrammeIds.map((id) => describeProgrammeFeedback(institutionId, id, termId)),
  );
  const tally = useOptionalDocument(describeActionTally(institutionId, termId));

  const cards = mapResult(combineResults({ summary, reports, feedback, tally }), (data) => {
    const feedbackReports = data.feedback.flat();
    return listFacultyPerformance(compact(data.reports).flatMap(listProgrammeCourses), today)
      .filter(({ faculty }) => faculty.name.toLowerCase().includes(searchText.trim().toLowerCase()))
      .map((entry) => ({
        ...entry,
        termId,
        feedbackReports,
        closedActionCount: data.tally?.countsByOwnerId[entry.faculty.id]?.done ?? 0,
      }));
  });
  return (
    <ListScreen
      title="Faculty performance"
      picker={
        <TermPicker termId={termId} onChange={(id) => navigation.setParams({ termId: id })} />
      }
      toolbar={
        <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search name" />
      }
      result={cards}
      layout="cards"
      getKey={({ faculty }) => faculty.id}
      renderItem={(card) => <FacultyCard {...card} />}
      empty={{
        icon: 'people',
        title: 'Nobody found',
        message: 'Faculty appear here once they have a course in this term.',
      }}
    />
  );
}
