import { describeFeeHeads } from '../services/fees';
import { mapResult, type ReadResult } from './readResult';
import { useQuery } from './useRead';
import { useSession } from './useSession';

/** For admins; costs one read. */
export function useHasFeeHeads(): ReadResult<boolean> {
  const { institutionId } = useSession();
  return mapResult(useQuery(describeFeeHeads(institutionId, 1)), (heads) => heads.length > 0);
}
