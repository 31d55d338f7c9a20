import type { Programme } from '@sopan/domain/institution/types';
import { formatCount } from '@sopan/domain/text';
import { partition, sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { useCohorts } from '../../../hooks/useCohorts';
import { useProgrammes } from '../../../hooks/useProgrammes';
import type { RouteProps } from '../../../navigation/types';
import { ProgrammeSheet } from './ProgrammeSheet';

function OutcomeBadges({ outcomes }: Pick<Programme, 'outcomes'>): ReactElement {
  const [pos, psos] = partition(outcomes, ({ kind }) => kind === 'po');
  return (
    <Row wraps>
      {pos.length > 0 ? (
        <Badge tone="primary" label={formatCount(pos.length, 'PO')} />
      ) : (
        <Badge tone="warning" icon="warning" label="No POs yet" />
      )}
      {psos.length > 0 && <Badge tone="success" label={formatCount(psos.length, 'PSO')} />}
    </Row>
  );
}

export function ProgrammesScreen({ navigation }: RouteProps<'Programmes'>): ReactElement {
  const programmes = useProgrammes();
  const cohorts = useCohorts().data;
  const [isAdding, setIsAdding] = useState(false);
  const openProgramme = (programmeId: string): void =>
    navigation.navigate('ProgrammeDetail', { programmeId });

  function formatSubtitle({ id, code }: Programme): string {
    if (!cohorts) return code;
    const studentCount = sumBy(cohorts, (cohort) =>
      cohort.programmeId === id ? cohort.studentCount : 0,
    );
    return `${code} · ${formatCount(studentCount, 'student')}`;
  }

  return (
    <ListScreen
      title="Programmes"
      layout="cards"
      result={programmes}
      getKey={({ id }) => id}
      renderItem={(programme) => (
        <Card onPress={() => openProgramme(programme.id)}>
          <ListRow
            leading={<IconTile icon="school" size={48} />}
            title={programme.name}
            subtitle={formatSubtitle(programme)}
            hasChevron
          >
            <OutcomeBadges outcomes={programme.outcomes} />
          </ListRow>
        </Card>
      )}
      empty={{
        icon: 'school',
        title: 'No programmes yet',
        message: "Add a degree that you offer. It can start from NBA's programme outcomes.",
      }}
      footer={<Button label="Add a programme" icon="add" onPress={() => setIsAdding(true)} />}
    >
      {isAdding && <ProgrammeSheet onClose={() => setIsAdding(false)} onSaved={openProgramme} />}
    </ListScreen>
  );
}
