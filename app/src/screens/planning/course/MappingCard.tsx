import type { CourseOutcome } from '@sopan/domain/courses/types';
import type { ProgrammeOutcome } from '@sopan/domain/institution/types';
import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { ChartCard } from '../../../components/charts/ChartCard';
import { HeatMap, type HeatMapCell } from '../../../components/charts/HeatMap';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { MappingDraft } from './useMappingDraft';

const VISIBLE_COLUMN_COUNT = 6;
const STRENGTH_LABELS = ['not mapped', '1, slight', '2, moderate', '3, substantial'];

interface MappingCardProps {
  outcomes: CourseOutcome[];
  programmeOutcomes: ProgrammeOutcome[];
  draft: MappingDraft;
  isEditable: boolean;
}

export function MappingCard({
  outcomes,
  programmeOutcomes,
  draft,
  isEditable,
}: MappingCardProps): ReactElement {
  const [isKeyOpen, setIsKeyOpen] = useState(false);
  if (programmeOutcomes.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="grid"
        title="No programme outcomes to map to"
        message="An admin adds them to the programme. The CO–PO grid then appears here."
      />
    );
  }

  function getCell(rowIndex: number, columnIndex: number): HeatMapCell {
    const outcome = outcomes[rowIndex];
    const programmeOutcome = programmeOutcomes[columnIndex];
    if (!outcome || !programmeOutcome) return { text: '' };
    const strength = draft.getStrength(outcome, programmeOutcome.id);
    return {
      text: strength === 0 ? '–' : String(strength),
      intensity: strength,
      accessibilityLabel: `${outcome.code} to ${programmeOutcome.code}: ${STRENGTH_LABELS[strength]}`,
      onPress: isEditable ? () => draft.cycleStrength(outcome, programmeOutcome.id) : undefined,
    };
  }

  return (
    <ChartCard
      title="CO–PO mapping"
      subtitle={
        programmeOutcomes.length > VISIBLE_COLUMN_COUNT
          ? `Swipe for all ${programmeOutcomes.length}`
          : undefined
      }
      trailing={isEditable && <Text variant="caption">Tap a cell: 0 to 3</Text>}
      action={{
        label: 'What each PO means',
        icon: 'list',
        onPress: () => setIsKeyOpen(true),
      }}
    >
      <HeatMap
        rowLabels={outcomes.map(({ code }) => code)}
        columnLabels={programmeOutcomes.map(({ code }) => code)}
        getCell={getCell}
      />
      {isKeyOpen && (
        <BottomSheet
          title="Programme outcomes"
          subtitle="1 is a slight link, 2 moderate and 3 substantial."
          onClose={() => setIsKeyOpen(false)}
        >
          {programmeOutcomes.map(({ id, code, statement }) => (
            <ListRow key={id} leading={<IconTile text={code} size={48} />} title={statement} />
          ))}
        </BottomSheet>
      )}
    </ChartCard>
  );
}
