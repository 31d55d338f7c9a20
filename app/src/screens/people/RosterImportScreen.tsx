import { usePreventRemove } from '@react-navigation/native';
import type { CommandInput } from '@sopan/domain/commands/commandTable';
import type { RosterImportResult, RosterPreview } from '@sopan/domain/people/rosterTypes';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useCommandForm } from '../../components/form/useCommandForm';
import { JobProgress } from '../../components/JobProgress';
import { Screen } from '../../components/Screen';
import { useJob } from '../../hooks/useJob';
import { useAppNavigation } from '../../navigation/types';
import { RosterImportForm } from './RosterImportForm';
import { RosterPreviewList } from './RosterPreviewList';

interface PreviewedRoster {
  input: CommandInput<'previewRosterImport'>;
  preview: RosterPreview;
}

function ImportProgress({ jobId }: { jobId: string }): ReactElement {
  const navigation = useAppNavigation();
  const result = useJob<RosterImportResult>(jobId).data?.result;
  return (
    <Screen
      title="Import people"
      footer={result && <Button label="Done" onPress={() => navigation.goBack()} />}
    >
      {result ? (
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={`${formatCount(result.importedCount, 'row')} imported`}
          message="Everyone with an e-mail can sign in now. People lists any invitation that is not delivered."
        />
      ) : (
        <>
          <JobProgress jobId={jobId} title="Importing people" />
          <Banner message="You can leave this screen. The import carries on." />
        </>
      )}
      {result && result.skippedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(result.skippedCount, 'row')} clashed with changes made meanwhile. Preview the file again to see why.`}
        />
      )}
    </Screen>
  );
}

/** Going back from the preview returns to the form, with its file and defaults. */
function PreviewStep({
  onBack,
  ...listProps
}: PreviewedRoster & { onBack: () => void; onStart: (jobId: string) => void }): ReactElement {
  usePreventRemove(true, onBack);
  return <RosterPreviewList {...listProps} />;
}

export function RosterImportScreen(): ReactElement {
  const [previewed, setPreviewed] = useState<PreviewedRoster | null>(null);
  const [jobId, setJobId] = useState<string | null>(null);
  const form = useCommandForm('previewRosterImport', {
    defaultValues: {
      file: { fileName: '', base64: '' },
      defaults: { role: 'student', programmeId: null, batch: null, section: null },
    },
    onSuccess: (preview, input) => setPreviewed({ input, preview }),
  });
  if (jobId) return <ImportProgress jobId={jobId} />;
  if (!previewed) return <RosterImportForm form={form} />;
  return <PreviewStep {...previewed} onBack={() => setPreviewed(null)} onStart={setJobId} />;
}
