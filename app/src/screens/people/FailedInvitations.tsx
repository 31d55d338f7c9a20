import { ROLES } from '@sopan/domain/people/types';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { JobProgress } from '../../components/JobProgress';
import { ListScreen } from '../../components/List';
import { PersonRow } from '../../components/people/PersonRow';
import { useCommand } from '../../hooks/useCommand';
import { useCount, usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { describeDirectory, describeMemberCount } from '../../services/memberships';
import { AttentionRow } from '../home/NeedsAttentionCard';

const FAILED_FILTER = { roles: ROLES, view: 'failedInvitations' } as const;

/** Null while no invitation is known to have failed. */
function useFailureSummary(): { title: string; onPress: () => void } | null {
  const navigation = useAppNavigation();
  const { data } = useCount(describeMemberCount(useSession().institutionId, FAILED_FILTER));
  if (!data) return null;
  const title = `${formatCount(data, 'invitation')} not delivered`;
  return { title, onPress: () => navigation.navigate('FailedInvitations') };
}

export function FailedInvitationsRow(): ReactElement | null {
  const summary = useFailureSummary();
  const subtitle = 'Check the addresses and resend';
  return (
    summary && <AttentionRow icon="mail-unread" tone="danger" subtitle={subtitle} {...summary} />
  );
}

export function FailedInvitationsBanner(): ReactElement | null {
  const summary = useFailureSummary();
  if (!summary) return null;
  const action = { label: 'Review', onPress: summary.onPress };
  return <Banner tone="danger" icon="mail-unread" message={summary.title} action={action} />;
}

export function FailedInvitationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const people = usePagedQuery(describeDirectory(useSession().institutionId, FAILED_FILTER));
  const resend = useCommand('resendFailedInvitations');
  const [jobId, setJobId] = useState<string | null>(null);
  const hasFailures = Boolean(people.data?.length);

  async function resendAll(): Promise<void> {
    const outcome = await resend.execute({});
    if (outcome.isOk) setJobId(outcome.result.jobId);
  }

  return (
    <ListScreen
      title="Invitations not delivered"
      result={people}
      getKey={({ id }) => id}
      header={
        <>
          {jobId && <JobProgress jobId={jobId} title="Resending invitations" />}
          {hasFailures && (
            <Banner message="The mail server did not accept these. Open a person to correct the address. They can sign in without the invitation." />
          )}
        </>
      }
      renderItem={(person) => (
        <PersonRow
          person={person}
          subtitle={person.email}
          onPress={() => navigation.navigate('PersonDetail', { membershipId: person.id })}
        />
      )}
      empty={{
        icon: 'mail-open',
        tone: 'success',
        title: 'Every invitation went out',
        message: 'One that the mail server does not accept appears here.',
      }}
      footer={
        hasFailures && (
          <Button
            label="Resend all"
            icon="paper-plane"
            isLoading={resend.isPending}
            onPress={() => void resendAll()}
          />
        )
      }
    />
  );
}
