import type { MembershipSummary } from '@sopan/domain/people/types';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PlainScreen } from '../../components/PlainScreen';
import { useFeatures } from '../../navigation/feature';
import type { SignedInUser } from '../../services/auth';
import { useAppSelector } from '../../store/store';
import { MembershipRows } from './MembershipRows';
import { SignInHeading } from './SignInHeading';
import { SignOutButton } from './SignOutButton';

interface MembershipScreenProps {
  user: SignedInUser;
  memberships: MembershipSummary[];
}

export function MembershipScreen({ user, memberships }: MembershipScreenProps): ReactElement {
  const features = useFeatures();
  const wasMembershipRemoved = useAppSelector((state) => state.session.wasMembershipRemoved);
  const hasMemberships = memberships.length > 0;
  return (
    <PlainScreen>
      {hasMemberships ? (
        <SignInHeading title="Continue as">
          You can switch at any time from the You tab.
        </SignInHeading>
      ) : (
        <SignInHeading title="No college yet">
          Ask your institution admin for an invite.
        </SignInHeading>
      )}
      {wasMembershipRemoved && (
        <Banner
          tone="warning"
          message="Your institution has removed the role that you were using."
        />
      )}
      {hasMemberships ? (
        <MembershipRows memberships={memberships} />
      ) : (
        <Card>
          <ListRow
            icon="mail"
            title={user.email}
            subtitle="Your college appears here as soon as it invites this address."
          />
        </Card>
      )}
      {features.map(
        ({ MembershipNotice }, index) => MembershipNotice && <MembershipNotice key={index} />,
      )}
      <SignOutButton />
    </PlainScreen>
  );
}
