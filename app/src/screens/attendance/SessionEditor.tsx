import { matchesStudent } from '@sopan/domain/records/marksView';
import { formatGroup, formatSession } from '@sopan/domain/records/sessions';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useRef, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { ListScreen } from '../../components/List';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useConfirm, useToast } from '../../components/OverlayProvider';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { createReadyResult } from '../../hooks/readResult';
import { useApprovedLeave } from '../../hooks/useApprovedLeave';
import { useReadOnlyReason } from '../../hooks/useCourseData';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/types';
import { NO_MATCH_STATE } from '../marks/emptyStates';
import { STORAGE_FULL_MESSAGE } from '../marks/useSyncProblem';
import { AttendanceRowItem } from './AttendanceRowItem';
import { SessionFields } from './SessionFields';
import { type AttendanceRow, type SessionDraftOptions, useSessionDraft } from './useSessionDraft';

const READ_ONLY_MESSAGES = {
  termClosed: 'The term is closed. An admin can reopen this course.',
  notFaculty: "Only the course's faculty can change attendance.",
};

export function SessionEditor(props: SessionDraftOptions): ReactElement {
  const { course, storedSession } = props;
  const navigation = useAppNavigation();
  const { playHaptic } = useServices();
  const showToast = useToast();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const readOnlyReason = useReadOnlyReason(course);
  const isEditable = readOnlyReason === null;
  const editor = useSessionDraft(props);
  const { draft, rows, overlappingSession } = editor;
  const leaveStudentIds = useApprovedLeave(course.id, draft.date);
  const [searchText, setSearchText] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const isSaved = useRef(false);
  useDiscardGuard(() => editor.isChanged && !isSaved.current);

  const absentCount = rows.filter(({ value }) => value === 'absent').length;
  const presentCount = rows.filter(({ value }) => value === 'present').length;

  async function saveAndClose(save: () => Promise<boolean>, message: string): Promise<void> {
    setIsSaving(true);
    isSaved.current = true;
    if (await save()) showToast(isOnline ? message : `${message} on this phone`);
    else showToast(STORAGE_FULL_MESSAGE, 'danger');
    navigation.goBack();
  }

  async function deleteSession(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this session?',
      message: `It will no longer count for ${formatCount(presentCount + absentCount, 'student')}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await saveAndClose(editor.deleteSession, 'Session deleted');
  }

  function toggleRow(row: AttendanceRow): void {
    playHaptic('selection');
    editor.setValues([row], row.value === 'present' ? 'absent' : 'present');
  }

  const footer = isEditable && (
    <>
      {overlappingSession && !isSaving ? (
        <Banner
          tone="warning"
          message={`Period ${overlappingSession.period} is already taken for ${formatGroup(overlappingSession.group)}. Choose another period.`}
        />
      ) : (
        <Text variant="label" align="center" aria-live="polite">
          {`${presentCount} present · ${absentCount} absent`}
        </Text>
      )}
      <Button
        label="Save attendance"
        isLoading={isSaving}
        isDisabled={overlappingSession !== undefined}
        onPress={() => saveAndClose(editor.saveSession, 'Attendance saved')}
      />
    </>
  );

  return (
    <ListScreen
      title={storedSession ? formatSession(storedSession) : 'Take attendance'}
      subtitle={`${course.code} · ${formatGroup(draft.group)}`}
      actions={
        isEditable && (
          <OverflowMenu
            items={[
              {
                label: 'Mark everyone present',
                icon: 'checkmark-done',
                onPress: () => editor.setValues(rows, 'present'),
              },
              {
                label: 'Mark everyone absent',
                icon: 'close',
                onPress: () => editor.setValues(rows, 'absent'),
              },
              storedSession && {
                label: 'Delete session',
                icon: 'trash',
                isDestructive: true,
                onPress: deleteSession,
              },
            ]}
          />
        )
      }
      footer={footer}
      header={
        <>
          {readOnlyReason ? (
            <Banner
              tone="neutral"
              icon="lock-closed"
              message={READ_ONLY_MESSAGES[readOnlyReason]}
            />
          ) : (
            <SessionFields
              termId={course.termId}
              draft={draft}
              groups={editor.groups}
              isNew={!storedSession}
              onChange={editor.changeDraft}
            />
          )}
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Name or roll number"
          />
        </>
      }
      result={createReadyResult(
        rows.filter(({ student }) => matchesStudent(student.enrolment, searchText)),
      )}
      getKey={({ student }) => student.enrolment.studentId}
      getSectionTitle={() =>
        isEditable ? 'Tap the absentees' : `${presentCount} present · ${absentCount} absent`
      }
      renderItem={(row) => (
        <AttendanceRowItem
          row={row}
          isOnLeave={leaveStudentIds.has(row.student.enrolment.studentId)}
          onToggle={isEditable ? () => toggleRow(row) : undefined}
        />
      )}
      empty={NO_MATCH_STATE}
    />
  );
}
