import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { ROLE_AUDIENCE_LABELS } from '@sopan/domain/notices/types';
import { ROLES } from '@sopan/domain/people/types';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipGroup } from '../../components/Chip';
import { ChipsField, SelectField } from '../../components/form/ChoiceFields';
import { FieldFrame } from '../../components/form/FieldFrame';
import type { SubmitForm } from '../../components/form/useSubmitForm';
import { ListRow } from '../../components/ListRow';
import { useCourse, useFacultyCourses } from '../../hooks/useCourseData';
import { useProgrammes } from '../../hooks/useProgrammes';
import { useSession } from '../../hooks/useSession';

interface AudienceFieldsProps {
  form: SubmitForm<CommandInput<'postNotice'>>;
}

const FAMILY_HINT = 'Goes to its students and their parents.';

const KIND_OPTIONS = [
  { value: 'institution', label: 'Everyone' },
  { value: 'programme', label: 'A programme' },
  { value: 'role', label: 'A role' },
] as const;

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_AUDIENCE_LABELS[role] }));

export function AdminAudienceFields({ form }: AudienceFieldsProps): ReactElement {
  const { control } = form;
  const kind = useWatch({ control, name: 'audienceKind' });
  const { data: programmes = [] } = useProgrammes();
  return (
    <>
      <FieldFrame label="Send to">
        <ChipGroup
          options={KIND_OPTIONS}
          value={kind}
          onChange={(nextKind) => {
            form.setValue('audienceKind', nextKind);
            form.setValue('audienceId', null);
            form.clearErrors('audienceId');
          }}
        />
      </FieldFrame>
      {kind === 'programme' && (
        <SelectField
          control={control}
          name="audienceId"
          label="Programme"
          hint={FAMILY_HINT}
          options={programmes.map(({ id, name }) => ({ value: id, label: name }))}
          emptyMessage="Add a programme in the College tab first."
        />
      )}
      {kind === 'role' && (
        <ChipsField control={control} name="audienceId" label="Role" options={ROLE_OPTIONS} />
      )}
    </>
  );
}

export function FacultyAudienceField({ form }: AudienceFieldsProps): ReactElement {
  const { data: courses = [] } = useFacultyCourses(useSession().currentTerm?.id ?? null);
  return (
    <SelectField
      control={form.control}
      name="audienceId"
      label="Course"
      hint={FAMILY_HINT}
      options={courses.map(({ id, code, title }) => ({ value: id, label: `${code} ${title}` }))}
      emptyMessage="You have no course this term. Ask your admin to assign one."
    />
  );
}

export function CourseAudienceRow({ courseId }: { courseId: string }): ReactElement {
  const { data: course } = useCourse(courseId);
  const title = course ? `${course.code} ${course.title}` : 'This course';
  return <ListRow icon="people" title={title} subtitle={FAMILY_HINT} />;
}
