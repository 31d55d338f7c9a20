import { compact, withTimeout } from 'es-toolkit';
import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useConfirm } from '../components/OverlayProvider';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useServices } from '../hooks/useServices';
import { signOutUser } from '../services/auth';

/** Offline, a Firestore write stays pending, and must not hold up the sign-out. */
const STEP_TIMEOUT_MS = 4000;

interface SignOutStep {
  /** Makes the sign-out ask first, with this text. */
  warning?: string | null;
  /** Runs while the user is still signed in. A failure does not stop the sign-out. */
  beforeSignOut?: () => Promise<unknown>;
}

const SignOutStepsContext = createContext<Set<SignOutStep> | null>(null);

export function SignOutProvider({ children }: { children: ReactNode }): ReactElement {
  const [steps] = useState(() => new Set<SignOutStep>());
  return <SignOutStepsContext value={steps}>{children}</SignOutStepsContext>;
}

/** Takes part in the sign-out for as long as the calling component is mounted. */
export function useSignOutStep(step: SignOutStep): void {
  const steps = useRequiredContext(SignOutStepsContext, 'SignOutStepsContext');
  useEffect(() => {
    steps.add(step);
    return () => void steps.delete(step);
  }, [steps, step]);
}

export function useSignOut(): { signOut: () => Promise<void>; isSigningOut: boolean } {
  const steps = useRequiredContext(SignOutStepsContext, 'SignOutStepsContext');
  const { firebase } = useServices();
  const confirm = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function signOut(): Promise<void> {
    const message = compact([...steps].map(({ warning }) => warning)).join('\n\n');
    const options = { title: 'Sign out?', message, confirmLabel: 'Sign out anyway' };
    if (message && !(await confirm({ ...options, isDestructive: true }))) return;
    setIsSigningOut(true);
    const tasks = compact([...steps].map(({ beforeSignOut }) => beforeSignOut));
    await Promise.allSettled(tasks.map((task) => withTimeout(task, STEP_TIMEOUT_MS)));
    await signOutUser(firebase);
  }

  return { signOut, isSigningOut };
}
