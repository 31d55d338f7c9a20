import type { ReactElement } from 'react';

import { SwitchField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { AdminAudienceFields, CourseAudienceRow, FacultyAudienceField } from './AudienceFields';

export function NoticeFormScreen({ route, navigation }: RouteProps<'NoticeForm'>): ReactElement {
  const courseId = route.params?.courseId ?? null;
  const isAdmin = useSession().role === 'admin';
  const form = useCommandForm('postNotice', {
    defaultValues: {
      audienceKind: isAdmin && courseId === null ? 'institution' : 'course',
      audienceId: courseId,
      title: '',
      body: '',
      requiresAcknowledgement: false,
    },
    successMessage: 'Notice posted',
    onSuccess: ({ noticeId }) => navigation.replace('NoticeDetail', { noticeId }),
  });
  const AudienceFields = isAdmin ? AdminAudienceFields : FacultyAudienceField;

  return (
    <FormScreen title="New notice" form={form} submitLabel="Post notice">
      {courseId === null ? (
        <AudienceFields form={form} />
      ) : (
        <CourseAudienceRow courseId={courseId} />
      )}
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Lab moved to Friday"
      />
      <TextField control={form.control} name="body" label="Message" kind="multiline" />
      <SwitchField
        control={form.control}
        name="requiresAcknowledgement"
        label="Ask for acknowledgement"
        hint="You will see who has not confirmed reading it."
      />
    </FormScreen>
  );
}
