import { summarizeFeedback } from '@sopan/domain/feedback/summaries';
import { type FeedbackReport, PUBLICATION_BATCH_SIZE } from '@sopan/domain/feedback/types';
import { formatList } from '@sopan/domain/text';
import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Dropdown } from '../../components/DropdownPill';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { TermPicker, useSelectedTerm } from '../../components/TermPicker';
import { mapResult } from '../../hooks/readResult';
import { useProgrammes } from '../../hooks/useProgrammes';
import { useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { describeProgrammeFeedback } from '../../services/feedback';
import { FeedbackCourseRow } from './FeedbackCourseRow';
import { FeedbackScoreCards } from './FeedbackSummaryCards';

function sortLowestFirst(reports: FeedbackReport[]): FeedbackReport[] {
  return sortBy(reports, [(report) => summarizeFeedback([report])?.score]);
}

function FormRows(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title="Forms" />
      <RowGroup>
        <ListRow
          icon="chatbubbles"
          title="Course feedback form"
          subtitle="What students rate"
          onPress={() => navigation.navigate('FeedbackFormEditor', { kind: 'course' })}
        />
        <ListRow
          icon="sparkles"
          title="Skills rubric"
          subtitle="What faculty rate"
          onPress={() => navigation.navigate('FeedbackFormEditor', { kind: 'skills' })}
        />
      </RowGroup>
    </>
  );
}

export function ProgrammeFeedbackScreen(): ReactElement {
  const { institutionId } = useSession();
  const [term, selectTerm] = useSelectedTerm();
  const programmes = useProgrammes();
  const [selectedProgrammeId, selectProgramme] = useState<string>();
  const programmeId = selectedProgrammeId ?? programmes.data?.[0]?.id;
  const descriptor =
    programmeId && term ? describeProgrammeFeedback(institutionId, programmeId, term.id) : null;
  const reports = useQuery(descriptor);
  const summary = summarizeFeedback(reports.data ?? []);

  return (
    <ListScreen
      title="Feedback"
      picker={<TermPicker termId={term?.id} onChange={selectTerm} />}
      toolbar={
        programmeId && (
          <Row>
            <Dropdown
              title="Programme"
              tone="primary"
              options={programmes.data?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
              value={programmeId}
              onChange={selectProgramme}
            />
          </Row>
        )
      }
      header={summary && <FeedbackScoreCards summary={summary} />}
      result={descriptor ? mapResult(reports, sortLowestFirst) : mapResult(programmes, () => [])}
      getKey={({ courseId }) => courseId}
      getSectionTitle={() => 'Courses, lowest first'}
      renderItem={(report) => (
        <FeedbackCourseRow
          courseId={report.courseId}
          title={report.title}
          description={formatList(report.faculty.map(({ name }) => name)) || report.code}
          report={report}
        />
      )}
      empty={{
        icon: 'people',
        title: 'Not enough responses',
        message: `A course appears here once ${PUBLICATION_BATCH_SIZE} of its students have rated it.`,
        isCompact: true,
      }}
      listFooter={<FormRows />}
    />
  );
}
