import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useConfirm, useToast } from '../../components/OverlayProvider';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useUnsyncedEditCount } from '../../hooks/useSyncQueue';
import { deleteAccount } from '../../services/account';
import { signOutUser } from '../../services/auth';
import { FactSection } from './FactSection';

export function DeletionFacts(): ReactElement {
  return (
    <>
      <FactSection
        title="What is deleted"
        tone="danger"
        facts={[
          [
            'key',
            'Your sign-in and profile',
            'Your e-mail is erased at every college, and you lose access to all of them.',
          ],
          ['notifications-off', 'Your notifications', 'Along with what is saved on this phone.'],
        ]}
      />
      <FactSection
        title="What the college keeps"
        tone="primary"
        facts={[
          [
            'school',
            'Academic records',
            'Your name and roll number, marks, attendance, leave requests, actions and comments. A student stays on the rolls.',
          ],
          ['receipt', 'Fee records', 'Dues, payments and receipts.'],
          [
            'time',
            'Work you did',
            'The marks and plans that staff entered, and their name in the audit log.',
          ],
        ]}
      />
      <Banner tone="neutral" message="To come back later, ask an admin to add your e-mail again." />
    </>
  );
}

export function DeleteAccountFooter(): ReactElement {
  const { firebase } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const unsyncedEditCount = useUnsyncedEditCount();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: "This can't be undone. You lose access to every college at once.",
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    setFailureMessage(null);
    const outcome = await deleteAccount(firebase);
    setIsDeleting(false);
    if (!outcome.isOk) return setFailureMessage(outcome.failure.message);
    await signOutUser(firebase);
    showToast('Your account was deleted');
  }

  return (
    <>
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      {unsyncedEditCount > 0 && (
        <Banner
          tone="warning"
          message="Some marks or attendance exist only on this phone. Sync or discard them first."
        />
      )}
      <Button
        isDisabled={unsyncedEditCount > 0}
        label="Delete my account"
        variant="danger"
        isLoading={isDeleting}
        onPress={() => void confirmAndDelete()}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen title="Delete account" footer={<DeleteAccountFooter />}>
      <DeletionFacts />
    </Screen>
  );
}
