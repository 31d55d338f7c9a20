import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { spacing } from '../../theme/tokens';
import { DeleteAccountFooter, DeletionFacts } from './DeleteAccountScreen';
import { PrivacyNotice } from './PrivacyNoticeScreen';

export function PrivacyLink(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Privacy" variant="link" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title="Privacy" onClose={() => setIsOpen(false)}>
          <PrivacyNotice />
        </BottomSheet>
      )}
    </>
  );
}

/** Sheets, because a user without an active membership has no navigator. */
export function AccountLinks(): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Row wraps justify="center" gap={spacing.xl}>
      <PrivacyLink />
      <Button label="Delete account" variant="link" onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <BottomSheet
          title="Delete account"
          onClose={() => setIsDeleting(false)}
          footer={<DeleteAccountFooter />}
        >
          <DeletionFacts />
        </BottomSheet>
      )}
    </Row>
  );
}
