import { type LevelChanges, listSettingChanges } from '@sopan/domain/institution/settingsChanges';
import type { CalculationSettings } from '@sopan/domain/institution/types';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { JobProgress } from '../../../components/JobProgress';
import { KeyValueRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useJob } from '../../../hooks/useJob';
import { JOB_TITLES } from '../college/UnfinishedJobs';
import { FigureRow } from '../FigureRow';

export interface SettingsReview {
  previousSettings: CalculationSettings;
  nextSettings: CalculationSettings;
  previewJobId: string;
}

function LevelPreview({ jobId }: { jobId: string }): ReactElement {
  const levelChanges = useJob<LevelChanges>(jobId).data?.result;
  if (!levelChanges) return <JobProgress jobId={jobId} title="Checking every course" />;
  const { raisedCount, loweredCount, unchangedCount } = levelChanges;
  const changedCount = raisedCount + loweredCount;
  if (changedCount === 0) return <Banner tone="success" message="No CO would change level." />;
  return (
    <Card>
      <Text variant="rowTitle">
        {changedCount} of {formatCount(changedCount + unchangedCount, 'CO')} would change level
      </Text>
      <FigureRow
        figures={[
          { label: 'Go up', value: raisedCount, tone: raisedCount > 0 ? 'success' : undefined },
          { label: 'Go down', value: loweredCount, tone: loweredCount > 0 ? 'danger' : undefined },
          { label: 'Stay', value: unchangedCount },
        ]}
      />
    </Card>
  );
}

interface SettingsReviewSheetProps {
  review: SettingsReview;
  onSaved: () => void;
  onClose: () => void;
}

export function SettingsReviewSheet({
  review,
  onSaved,
  onClose,
}: SettingsReviewSheetProps): ReactElement {
  const saveSettings = useCommand('saveSettings', {
    successMessage: 'Thresholds saved',
    showsFailureToast: false,
  });
  const [recomputeJobId, setRecomputeJobId] = useState<string | null>(null);
  const changes = listSettingChanges(review.previousSettings, review.nextSettings);

  async function save(): Promise<void> {
    const outcome = await saveSettings.execute(review.nextSettings);
    if (!outcome.isOk) return;
    onSaved();
    if (outcome.result) setRecomputeJobId(outcome.result.jobId);
    else onClose();
  }

  return (
    <BottomSheet
      title={recomputeJobId ? 'Saved' : 'Review changes'}
      subtitle={
        recomputeJobId
          ? 'The update carries on if you leave.'
          : 'Open terms are recalculated. Closed terms stay as they are.'
      }
      onClose={onClose}
      footer={
        recomputeJobId ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <>
            {saveSettings.failure && (
              <Banner tone="danger" message={saveSettings.failure.message} />
            )}
            <Button
              label={changes.length > 0 ? 'Save and recalculate' : 'Keep these settings'}
              isLoading={saveSettings.isPending}
              onPress={() => void save()}
            />
          </>
        )
      }
    >
      {recomputeJobId ? (
        <JobProgress
          jobId={recomputeJobId}
          title={JOB_TITLES.recomputeTerms}
          doneTitle="Results are up to date"
        />
      ) : (
        <LevelPreview jobId={review.previewJobId} />
      )}
      {changes.length > 0 && (
        <RowGroup>
          {changes.map(({ label, previousText, nextText }) => (
            <KeyValueRow key={label} label={label} value={`${previousText} → ${nextText}`} />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
