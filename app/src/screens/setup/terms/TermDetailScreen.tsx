import type { Term } from '@sopan/domain/institution/types';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/Card';
import { JobProgress } from '../../../components/JobProgress';
import { ListRow } from '../../../components/ListRow';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { useConfirm } from '../../../components/OverlayProvider';
import { PendingState } from '../../../components/ReadStates';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Spinner } from '../../../components/Spinner';
import { useCommand } from '../../../hooks/useCommand';
import { useCount } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { describeCourseCount } from '../../../services/setup';
import { JOB_TITLES } from '../college/UnfinishedJobs';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { ClosedTermDetails } from './ClosedTermDetails';
import { NextTermRow } from './NextTermRow';
import { ReopenTermSheet } from './ReopenSheets';
import { TermCardContent } from './TermCardContent';
import { TermSheet } from './TermSheet';

function TermDetail({ term }: { term: Term }): ReactElement {
  const { id: termId, name, frozenSettings } = term;
  const { institutionId, terms, today } = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const courseCount = useCount(describeCourseCount(institutionId, termId));
  const closeTerm = useCommand('closeTerm', { successMessage: `${name} closed` });
  const previewDeletion = useCommand('previewTermDeletion');
  const deleteTerm = useCommand('deleteTerm', { successMessage: `${name} deleted` });
  const [openSheet, setOpenSheet] = useState<'add' | 'edit' | 'reopen' | null>(null);
  const [recomputeJobId, setRecomputeJobId] = useState<string | null>(null);
  const isOpen = term.status === 'open';

  async function requestClosing(): Promise<void> {
    const warning = today <= term.endDate ? 'This term has not ended yet. ' : '';
    const isConfirmed = await confirm({
      title: `Close ${name}?`,
      message: `${warning}Its marks, attendance and results are frozen with today's thresholds. You can reopen the term or one course later, with a reason.`,
      confirmLabel: 'Close term',
    });
    if (isConfirmed) await closeTerm.execute({ termId });
  }

  async function requestDeletion(): Promise<void> {
    if (!(await confirmDeletion(name, await previewDeletion.execute({ termId })))) return;
    if ((await deleteTerm.execute({ termId })).isOk) navigation.goBack();
  }

  return (
    <Screen
      title={name}
      subtitle="Term"
      actions={
        previewDeletion.isPending || deleteTerm.isPending ? (
          <Spinner />
        ) : (
          <OverflowMenu
            items={[
              isOpen && {
                label: 'Edit name and dates',
                icon: 'create',
                onPress: () => setOpenSheet('edit'),
              },
              {
                label: 'Delete term',
                icon: 'trash',
                isDestructive: true,
                onPress: () => void requestDeletion(),
              },
            ]}
          />
        )
      }
      footer={
        isOpen ? (
          term.startDate <= today && (
            <Button
              label="Close this term"
              icon="lock-closed"
              variant="tinted"
              isLoading={closeTerm.isPending}
              onPress={() => void requestClosing()}
            />
          )
        ) : (
          <Button
            label="Reopen this term"
            icon="lock-open"
            variant="tinted"
            onPress={() => setOpenSheet('reopen')}
          />
        )
      }
    >
      <HeroCard>
        <TermCardContent term={term} />
      </HeroCard>
      {recomputeJobId && (
        <JobProgress
          jobId={recomputeJobId}
          title={JOB_TITLES.recomputeTerms}
          doneTitle="Results are up to date"
        />
      )}
      <RowGroup>
        <ListRow
          icon="book"
          title={
            courseCount.status === 'ready' ? formatCount(courseCount.data, 'course') : 'Courses'
          }
          subtitle={
            isOpen ? 'Add courses and enrol students' : 'Open one to reopen it for late results'
          }
          onPress={() => navigation.navigate('CourseList', { termId })}
        />
        {isOpen && terms.length > 1 && (
          <ListRow
            icon="copy"
            tone="success"
            title="Copy courses from another term"
            subtitle="With their outcomes and assessments"
            onPress={() => navigation.navigate('Rollover', { targetTermId: termId })}
          />
        )}
        {isOpen && (
          <ListRow
            icon="document-text"
            tone="warning"
            title="Import courses"
            subtitle="From an Excel or CSV file"
            onPress={() => navigation.navigate('CourseImport', { termId })}
          />
        )}
        {!isOpen && <NextTermRow closedTerm={term} onAddTerm={() => setOpenSheet('add')} />}
      </RowGroup>
      {frozenSettings && (
        <ClosedTermDetails settings={frozenSettings} reopenedCourseIds={term.reopenedCourseIds} />
      )}
      {openSheet === 'add' && <TermSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'edit' && <TermSheet term={term} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'reopen' && (
        <ReopenTermSheet
          term={term}
          onClose={() => setOpenSheet(null)}
          onReopened={setRecomputeJobId}
        />
      )}
    </Screen>
  );
}

export function TermDetailScreen({ route }: RouteProps<'TermDetail'>): ReactElement {
  const term = useSession().terms.find(({ id }) => id === route.params.termId);
  if (term) return <TermDetail term={term} />;
  return (
    <Screen title="Term">
      <PendingState status="missing" />
    </Screen>
  );
}
