import type { DuesJobResult } from '@sopan/domain/fees/commands';
import { formatRupees } from '@sopan/domain/fees/money';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { JobProgress } from '../../../components/JobProgress';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useJob } from '../../../hooks/useJob';
import { useAppNavigation } from '../../../navigation/types';

export function DuesJobScreen({ title, jobId }: { title: string; jobId: string }): ReactElement {
  const navigation = useAppNavigation();
  const result = useJob<DuesJobResult>(jobId).data?.result;
  return (
    <Screen
      title={title}
      footer={result && <Button label="Done" onPress={() => navigation.goBack()} />}
    >
      {result ? (
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={`${formatCount(result.dueCount, 'due')} added`}
          message={`${formatRupees(result.totalPaise)} in all. Students and parents can see them now.`}
        />
      ) : (
        <>
          <JobProgress jobId={jobId} title="Adding dues" />
          <Text variant="secondary" align="center">
            You can leave this screen. The work continues.
          </Text>
        </>
      )}
    </Screen>
  );
}
