import { omit } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';

type CachedAtByReader = Record<string, number>;

const CachedAtContext = createContext<number | null>(null);
const SetCachedAtContext = createContext<Dispatch<SetStateAction<CachedAtByReader>> | null>(null);

/**
 * Collects the age of one screen's cached reads, for its offline banner. A screen without reads of
 * its own gets the age of the enclosing provider, which is the session's.
 */
export function DataAgeProvider({ children }: { children: ReactNode }): ReactElement {
  const [cachedAtByReader, setCachedAtByReader] = useState<CachedAtByReader>({});
  const inheritedCachedAt = use(CachedAtContext);
  const cachedAt = getOldestTime(Object.values(cachedAtByReader)) ?? inheritedCachedAt;
  return (
    <SetCachedAtContext value={setCachedAtByReader}>
      <CachedAtContext value={cachedAt}>{children}</CachedAtContext>
    </SetCachedAtContext>
  );
}

export function useReportCachedAt(cachedAt: number | null): void {
  const setCachedAtByReader = use(SetCachedAtContext);
  const readerId = useId();
  useEffect(() => {
    if (cachedAt === null || !setCachedAtByReader) return;
    setCachedAtByReader((current) => ({ ...current, [readerId]: cachedAt }));
    return () => setCachedAtByReader((current) => omit(current, [readerId]));
  }, [cachedAt, readerId, setCachedAtByReader]);
}

export function getOldestTime(times: (number | null)[]): number | null {
  const knownTimes = times.filter((time) => time !== null);
  return knownTimes.length > 0 ? Math.min(...knownTimes) : null;
}

export function useOldestCachedAt(): number | null {
  return use(CachedAtContext);
}
