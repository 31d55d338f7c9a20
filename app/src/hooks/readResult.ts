import { mapValues } from 'es-toolkit';

import { getOldestTime } from './useDataAge';

/** In the order in which they take precedence when results are combined. */
const PENDING_STATUSES = ['noAccess', 'missing', 'error', 'offline', 'loading', 'skipped'] as const;

export type PendingStatus = (typeof PENDING_STATUSES)[number];

export type ReadResult<Data> =
  | { status: 'ready'; data: Data; cachedAt: number | null }
  | { status: PendingStatus; data?: undefined; cachedAt?: undefined };

export type DataOfResults<Results> = {
  [Name in keyof Results]: Extract<Results[Name], { status: 'ready' }> extends { data: infer Data }
    ? Data
    : never;
};

export function createReadyResult<Data>(data: Data): ReadResult<Data> {
  return { status: 'ready', data, cachedAt: null };
}

export function mapResult<Data, MappedData>(
  result: ReadResult<Data>,
  mapData: (data: Data) => MappedData,
): ReadResult<MappedData> {
  return result.status === 'ready' ? { ...result, data: mapData(result.data) } : result;
}

export function combineResultList<Data>(results: ReadResult<Data>[]): ReadResult<Data[]> {
  const status = PENDING_STATUSES.find((pendingStatus) =>
    results.some((result) => result.status === pendingStatus),
  );
  if (status) return { status };
  return {
    status: 'ready',
    data: results.map((result) => result.data as Data),
    cachedAt: getOldestTime(results.map((result) => result.cachedAt ?? null)),
  };
}

/** Ready once every result is; otherwise the most serious of their statuses. */
export function combineResults<Results extends Record<string, ReadResult<unknown>>>(
  results: Results,
): ReadResult<DataOfResults<Results>> {
  return mapResult(
    combineResultList(Object.values(results)),
    () => mapValues(results, (result) => result.data) as DataOfResults<Results>,
  );
}
