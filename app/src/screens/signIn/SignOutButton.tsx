import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useSignOut } from '../../navigation/SignOutProvider';

export function SignOutButton(): ReactElement {
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="secondary"
      isLoading={isSigningOut}
      onPress={() => void signOut()}
    />
  );
}
