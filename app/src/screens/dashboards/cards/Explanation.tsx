import type { ExplanationStep } from '@sopan/domain/reports/explanations';
import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';

export const EXPLANATION_TITLE = 'How this is worked out';

export function ExplanationSteps({ steps }: { steps: ExplanationStep[] }): ReactElement {
  return (
    <Stack>
      {steps.map(({ label, calculation }, index) => (
        <Stack key={index} accessible gap={2}>
          <Text variant="secondary">{label}</Text>
          <Text weight="semibold">{calculation}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

interface ExplanationButtonProps {
  /** Names the figure: "CO attainment". */
  topic: string;
  steps: ExplanationStep[];
}

export function ExplanationButton({ topic, steps }: ExplanationButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Stack style={{ marginVertical: -spacing.sm }}>
        <Button
          variant="link"
          icon="calculator-outline"
          label={EXPLANATION_TITLE}
          accessibilityLabel={`${EXPLANATION_TITLE}: ${topic}`}
          onPress={() => setIsOpen(true)}
        />
      </Stack>
      {isOpen && (
        <BottomSheet title={EXPLANATION_TITLE} subtitle={topic} onClose={() => setIsOpen(false)}>
          <ExplanationSteps steps={steps} />
        </BottomSheet>
      )}
    </>
  );
}
