import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { useServices } from '../hooks/useServices';
import type { Tone } from '../theme/colors';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { Toast, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 4000;

interface OverlayActions {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  showToast: (message: string, tone?: Tone) => void;
  addHost: (hostId: string) => () => void;
}

interface OverlayState {
  topHostId: string | undefined;
  toast: ToastContent | null;
  dialog: { options: ConfirmOptions; onAnswer: (isConfirmed: boolean) => void } | null;
}

const OverlayActionsContext = createContext<OverlayActions | null>(null);
const OverlayStateContext = createContext<OverlayState | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const { playHaptic } = useServices();
  const [hostIds, setHostIds] = useState<string[]>([]);
  const [toast, setToast] = useState<OverlayState['toast']>(null);
  const [dialog, setDialog] = useState<OverlayState['dialog']>(null);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  const actions = useMemo<OverlayActions>(
    () => ({
      confirm: (options) =>
        new Promise((resolve) => {
          const onAnswer = (isConfirmed: boolean): void => {
            setDialog(null);
            resolve(isConfirmed);
          };
          setDialog({ options, onAnswer });
        }),
      showToast: (message, tone = 'success') => {
        playHaptic(tone === 'danger' ? 'error' : 'success');
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message, tone });
      },
      addHost: (hostId) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    }),
    [playHaptic],
  );
  const state = useMemo(
    () => ({ topHostId: hostIds.at(-1), toast, dialog }),
    [hostIds, toast, dialog],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>
        {children}
        {hostIds.length === 0 && <Overlays />}
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}

function Overlays(): ReactElement {
  const { toast, dialog } = useRequiredContext(OverlayStateContext, 'OverlayStateContext');
  return (
    <>
      {toast && <Toast {...toast} />}
      {dialog && <ConfirmDialog {...dialog.options} onAnswer={dialog.onAnswer} />}
    </>
  );
}

function useOverlayActions(): OverlayActions {
  return useRequiredContext(OverlayActionsContext, 'OverlayActionsContext');
}

/** Shows the overlays inside the top sheet, which would otherwise cover them. */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const { addHost } = useOverlayActions();
  const { topHostId } = useRequiredContext(OverlayStateContext, 'OverlayStateContext');
  useEffect(() => addHost(hostId), [addHost, hostId]);
  return topHostId === hostId ? <Overlays /> : null;
}

export function useConfirm(): OverlayActions['confirm'] {
  return useOverlayActions().confirm;
}

export function useToast(): OverlayActions['showToast'] {
  return useOverlayActions().showToast;
}
