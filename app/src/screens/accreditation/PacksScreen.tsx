import type { EvidencePack, PackContents, PackFormat } from '@sopan/domain/accreditation/types';
import { formatDateTime } from '@sopan/domain/dates';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { JobProgress } from '../../components/JobProgress';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { useCommand } from '../../hooks/useCommand';
import { useFiles } from '../../hooks/useFiles';
import { usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describePacks } from '../../services/accreditation';

const FORMAT_LABELS: Record<PackFormat, string> = { pdf: 'PDF', zip: 'CSV' };

function ShareButton({ pack, format }: { pack: EvidencePack; format: PackFormat }): ReactElement {
  const getLink = useCommand('getPackLink');
  const { shareFile, isSharing } = useFiles();

  async function sharePack(): Promise<void> {
    const outcome = await getLink.execute({ packId: pack.id, format });
    if (outcome.isOk) await shareFile(outcome.result);
  }

  return (
    <Stack fills>
      <Button
        label={FORMAT_LABELS[format]}
        accessibilityLabel={`Save or share the ${FORMAT_LABELS[format]} of ${pack.scopeLabel}`}
        variant="tinted"
        icon="share-outline"
        isLoading={getLink.isPending || isSharing}
        onPress={() => void sharePack()}
      />
    </Stack>
  );
}

function ContentsBadges({ courseCount, gapCount }: PackContents): ReactElement {
  return (
    <Row wraps>
      <Badge label={formatCount(courseCount, 'course')} tone="neutral" />
      <Badge
        label={gapCount === 0 ? 'No gaps' : formatCount(gapCount, 'gap')}
        tone={gapCount === 0 ? 'success' : 'warning'}
      />
    </Row>
  );
}

function PackCard({ pack }: { pack: EvidencePack }): ReactElement {
  const { institution, role, membershipId } = useSession();
  const { id, scopeLabel, contents, createdBy, createdAt } = pack;
  const canReadJob = role === 'admin' || createdBy.id === membershipId;
  if (!contents && canReadJob) return <JobProgress jobId={id} title={`Building ${scopeLabel}`} />;
  return (
    <Card>
      <ListRow
        icon="document-text"
        title={scopeLabel}
        subtitle={`${formatDateTime(createdAt, institution.timeZone)}\nBy ${createdBy.name}`}
      >
        {contents ? (
          <ContentsBadges {...contents} />
        ) : (
          <Row>
            <Badge label="Not finished" tone="warning" />
          </Row>
        )}
      </ListRow>
      {contents && (
        <Row>
          <ShareButton pack={pack} format="pdf" />
          <ShareButton pack={pack} format="zip" />
        </Row>
      )}
    </Card>
  );
}

export function PacksScreen({ route, navigation }: RouteProps<'Packs'>): ReactElement {
  const { owner, subtitle } = route.params;
  const packs = usePagedQuery(describePacks(useSession().institutionId, owner));
  return (
    <ListScreen
      title={'courseId' in owner ? 'Generated files' : 'Generated packs'}
      subtitle={subtitle}
      result={packs}
      layout="cards"
      getKey={({ id }) => id}
      // The key resets a recycled card, whose buttons hold the state of a download.
      renderItem={(pack) => <PackCard key={pack.id} pack={pack} />}
      empty={{
        icon: 'albums',
        title: 'Nothing generated yet',
        message: 'Whatever you generate stays here, unchanged, to save or share again.',
        action: { label: 'Go back to generate', onPress: () => navigation.goBack() },
      }}
    />
  );
}
