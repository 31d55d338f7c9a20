import type { ReactElement } from 'react';
import { useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { createReadyResult } from '../../../hooks/readResult';
import type { Tone } from '../../../theme/colors';

const PREVIEW_ROW_COUNT = 8;

export interface StudentFigure {
  studentId: string;
  name: string;
  subtitle: string;
  figure: string;
  tone: Tone;
}

export function StudentFigureRow({
  student,
  onPress,
}: {
  student: StudentFigure;
  onPress: () => void;
}): ReactElement {
  const { name, subtitle, figure, tone } = student;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={<Badge label={figure} tone={tone} />}
      onPress={onPress}
    />
  );
}

interface StudentRowsProps {
  title: string;
  students: StudentFigure[];
  onSelect: (studentId: string) => void;
}

export function StudentSheet({
  title,
  students,
  onSelect,
  onClose,
}: StudentRowsProps & { onClose: () => void }): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose} isScrollable={false}>
      <List
        result={createReadyResult(students)}
        hasPadding={false}
        getKey={({ studentId }) => studentId}
        renderItem={(student) => (
          <StudentFigureRow
            student={student}
            onPress={() => {
              onClose();
              onSelect(student.studentId);
            }}
          />
        )}
        empty={{ icon: 'people', title: 'No students', message: 'Nobody is in this group now.' }}
      />
    </BottomSheet>
  );
}

/** The first few students, with the rest in a sheet that `title` heads. */
export function StudentRows(props: StudentRowsProps): ReactElement {
  const { students, onSelect } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        {students.slice(0, PREVIEW_ROW_COUNT).map((student) => (
          <StudentFigureRow
            key={student.studentId}
            student={student}
            onPress={() => onSelect(student.studentId)}
          />
        ))}
      </RowGroup>
      {students.length > PREVIEW_ROW_COUNT && (
        <Button
          variant="secondary"
          label={`View all ${students.length}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <StudentSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
