import { type Cohort, formatCohort } from '@sopan/domain/people/cohorts';
import type { Membership } from '@sopan/domain/people/types';
import { formatCount } from '@sopan/domain/text';
import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/OverlayProvider';
import { PersonPicker } from '../../components/people/PersonPicker';
import { Spinner } from '../../components/Spinner';
import { combineResults, mapResult } from '../../hooks/readResult';
import { useCohorts } from '../../hooks/useCohorts';
import { useCommand } from '../../hooks/useCommand';
import { useProgrammes } from '../../hooks/useProgrammes';
import type { RouteProps } from '../../navigation/types';

export function SectionsScreen({ navigation }: RouteProps<'Sections'>): ReactElement {
  const confirm = useConfirm();
  const assign = useCommand('assignSectionMentor', { successMessage: 'Mentor assigned' });
  const [selectedCohort, setSelectedCohort] = useState<Cohort | null>(null);
  const [savingCohortId, setSavingCohortId] = useState<string | null>(null);
  const result = combineResults({
    cohorts: useCohorts(),
    programmes: useProgrammes(),
  });
  const getProgrammeName = ({ programmeId }: Cohort): string =>
    result.data?.programmes.find(({ id }) => id === programmeId)?.name ?? 'No programme';

  async function assignMentor(cohort: Cohort, mentor: Membership): Promise<void> {
    const { id, programmeId, batch, section, studentCount } = cohort;
    const isConfirmed = await confirm({
      title: `Make ${mentor.name} the mentor?`,
      message: `This replaces the mentor of ${formatCount(studentCount, 'student')} in ${getProgrammeName(cohort)}, ${formatCohort(cohort)}.`,
      confirmLabel: 'Assign mentor',
    });
    if (!isConfirmed) return;
    setSavingCohortId(id);
    await assign.execute({ programmeId, batch, section, mentorId: mentor.id });
    setSavingCohortId(null);
  }

  return (
    <ListScreen
      title="Sections and mentors"
      result={mapResult(result, ({ cohorts }) => sortBy(cohorts, [getProgrammeName]))}
      header={
        Boolean(result.data?.cohorts.length) && (
          <Banner message="Tap a section to choose its mentor. A mentor sees their students' results and alerts, but not their fees." />
        )
      }
      getKey={({ id }) => id}
      getSectionTitle={getProgrammeName}
      renderItem={(cohort) => (
        <ListRow
          leading={
            cohort.section ? (
              <IconTile text={cohort.section.slice(0, 3)} />
            ) : (
              <IconTile icon="people" />
            )
          }
          title={formatCohort(cohort)}
          subtitle={describeMentoring(cohort)}
          trailing={cohort.id === savingCohortId && <Spinner />}
          onPress={() => setSelectedCohort(cohort)}
        />
      )}
      empty={{
        icon: 'git-network',
        title: 'No sections yet',
        message: 'A section appears here as soon as it has a student.',
        action: { label: 'Import students', onPress: () => navigation.navigate('RosterImport') },
      }}
    >
      {selectedCohort && (
        <PersonPicker
          title="Choose a mentor"
          subtitle={formatCohort(selectedCohort)}
          roles={['faculty']}
          onSelect={(mentor) => void assignMentor(selectedCohort, mentor)}
          onClose={() => setSelectedCohort(null)}
        />
      )}
    </ListScreen>
  );
}

function describeMentoring({ studentCount, mentoredCount }: Cohort): string {
  const missingCount = studentCount - mentoredCount;
  const mentoring = missingCount === 0 ? 'all have a mentor' : `${missingCount} without a mentor`;
  return `${formatCount(studentCount, 'student')} · ${mentoring}`;
}
