import { countLabBatchesPerSection } from '@sopan/domain/courses/enrolments';
import { findMainBatch } from '@sopan/domain/courses/rollover';
import { getEnrolledStudents } from '@sopan/domain/courses/roster';
import { MAX_LAB_BATCH_COUNT } from '@sopan/domain/courses/schemas';
import type { Course, CourseRoster } from '@sopan/domain/courses/types';
import type { Programme } from '@sopan/domain/institution/types';
import type { Cohort } from '@sopan/domain/people/cohorts';
import { formatCount } from '@sopan/domain/text';
import { range, sumBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { ChipGroup } from '../../../components/Chip';
import { Dropdown } from '../../../components/DropdownPill';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormSheet } from '../../../components/form/FormSheet';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { useToast } from '../../../components/OverlayProvider';
import { PendingState } from '../../../components/ReadStates';
import { combineResults } from '../../../hooks/readResult';
import { useCohorts } from '../../../hooks/useCohorts';
import { useProgrammes } from '../../../hooks/useProgrammes';

const TITLE = 'Enrol by section';
const LAB_BATCH_OPTIONS = range(1, MAX_LAB_BATCH_COUNT + 1).map((value) => ({
  value,
  label: value === 1 ? 'None' : String(value),
}));

interface EnrolSectionsSheetProps {
  course: Course;
  roster: CourseRoster;
  onClose: () => void;
}

function EnrolSectionsForm({
  course,
  roster,
  programmes,
  cohorts,
  onClose,
}: EnrolSectionsSheetProps & { programmes: Programme[]; cohorts: Cohort[] }): ReactElement {
  const showToast = useToast();
  const getBatches = (programmeId: string): (string | null)[] =>
    uniq(cohorts.filter((cohort) => cohort.programmeId === programmeId).map(({ batch }) => batch));
  // A later enrolment starts from the course's batch and lab batches, as late admissions need.
  const enrolments = getEnrolledStudents(roster);
  const ownBatches = getBatches(course.programmeId);
  const mainBatch = findMainBatch(enrolments);
  const form = useCommandForm('enrolSections', {
    defaultValues: {
      courseId: course.id,
      programmeId: course.programmeId,
      batch: ownBatches.find((ownBatch) => ownBatch === mainBatch) ?? ownBatches.at(-1) ?? null,
      sections: [],
      labBatchCount: Math.min(countLabBatchesPerSection(enrolments), MAX_LAB_BATCH_COUNT),
    },
    onSuccess: ({ addedCount }) => {
      showToast(
        addedCount > 0
          ? `${formatCount(addedCount, 'student')} enrolled`
          : 'Saved. There was nobody new to enrol.',
      );
      onClose();
    },
  });
  const { control, setValue } = form;
  const [programmeId, batch, sections] = useWatch({
    control,
    name: ['programmeId', 'batch', 'sections'],
  });
  const batchCohorts = cohorts.filter(
    (cohort) => cohort.programmeId === programmeId && cohort.batch === batch,
  );
  const studentCount = sumBy(batchCohorts, (cohort) =>
    sections.includes(cohort.section) ? cohort.studentCount : 0,
  );

  function chooseBatch(nextProgrammeId: string, nextBatch: string | null): void {
    setValue('programmeId', nextProgrammeId);
    setValue('batch', nextBatch);
    setValue('sections', []);
  }

  return (
    <FormSheet
      title={TITLE}
      subtitle={`${course.code} ${course.title}`}
      form={form}
      submitLabel={studentCount > 0 ? `Enrol ${formatCount(studentCount, 'student')}` : 'Enrol'}
      onClose={onClose}
    >
      <FieldFrame label="Programme">
        <Dropdown
          title="Programme"
          tone="primary"
          options={programmes.map(({ id, name }) => ({ value: id, label: name }))}
          value={programmeId}
          onChange={(id) => chooseBatch(id, getBatches(id).at(-1) ?? null)}
        />
      </FieldFrame>
      {batchCohorts.length === 0 ? (
        <Banner
          tone="warning"
          message="This programme has no students yet. Add them in College, People."
        />
      ) : (
        <>
          <FieldFrame label="Batch">
            <ChipGroup
              options={getBatches(programmeId).map((value) => ({
                value,
                label: value ?? 'No batch',
              }))}
              value={batch}
              onChange={(nextBatch) => chooseBatch(programmeId, nextBatch)}
            />
          </FieldFrame>
          <ChipsField
            control={control}
            name="sections"
            label="Sections"
            isMultiple
            options={batchCohorts.map((cohort) => ({
              value: cohort.section,
              label: `${cohort.section ?? 'No section'} · ${formatCount(cohort.studentCount, 'student')}`,
            }))}
          />
          <ChipsField
            control={control}
            name="labBatchCount"
            label="Lab batches in each section"
            hint="Split in roll-number order: A1, A2 and so on."
            options={LAB_BATCH_OPTIONS}
          />
        </>
      )}
    </FormSheet>
  );
}

export function EnrolSectionsSheet(props: EnrolSectionsSheetProps): ReactElement {
  const reads = combineResults({ programmes: useProgrammes(), cohorts: useCohorts() });
  if (reads.status === 'ready') return <EnrolSectionsForm {...props} {...reads.data} />;
  return (
    <BottomSheet title={TITLE} onClose={props.onClose}>
      <PendingState status={reads.status} isCompact />
    </BottomSheet>
  );
}
