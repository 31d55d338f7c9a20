import type { Programme } from '@sopan/domain/institution/types';

import { describeProgrammes } from '../services/programmes';
import type { ReadResult } from './readResult';
import { useQuery } from './useRead';
import { useSession } from './useSession';

/** Every programme of the institution, in name order. */
export function useProgrammes(): ReadResult<Programme[]> {
  return useQuery(describeProgrammes(useSession().institutionId));
}
