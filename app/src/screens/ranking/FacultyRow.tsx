import { FACULTY_FIELDS } from '@sopan/domain/ranking/faculty';
import { listMissingFields } from '@sopan/domain/ranking/figures';
import type { FigureValues } from '@sopan/domain/ranking/types';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';

interface FacultyRowProps {
  values: FigureValues;
  onPress?: () => void;
}

export function FacultyRow({ values, onPress }: FacultyRowProps): ReactElement {
  const name = String(values.name);
  const missingCount = listMissingFields(FACULTY_FIELDS, values).length;
  const { designation, qualification, currentlyWorking } = values;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={compact([designation, qualification, currentlyWorking === 'No' && 'Left']).join(
        ' · ',
      )}
      trailing={missingCount > 0 && <Badge label={`${missingCount} missing`} tone="warning" />}
      onPress={onPress}
    />
  );
}
