import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { describeQuery, type QueryDescriptor } from '../services/reads/descriptors';
import { listenToRead } from '../services/reads/firestoreReads';
import { ReadCache } from '../services/reads/ReadCache';
import { usePagedQuery } from './useRead';
import { ReadStoreProvider } from './useReadStore';
import { type AppServices, ServicesContext } from './useServices';

jest.mock('../services/reads/firestoreReads');

const STORED_ROW_COUNT = 3;

async function renderFirstPage() {
  await AsyncStorage.clear();
  jest.mocked(listenToRead).mockImplementation((_, descriptor, { onData }) => {
    const rows = range(STORED_ROW_COUNT).slice(0, (descriptor as QueryDescriptor<number>).limit);
    const timeout = setTimeout(() => act(() => onData(rows)));
    return () => clearTimeout(timeout);
  });
  const services = {
    firebase: {},
    network: { isOnline: () => true, subscribe: () => () => undefined },
    readCache: new ReadCache(AsyncStorage),
  } as unknown as AppServices;
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <ReadStoreProvider scope="test">{children}</ReadStoreProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => usePagedQuery(describeQuery('rows', { limit: 2 })), {
    wrapper,
  });
  await waitFor(() => expect(result.current.hasMore).toBe(true));
  return result;
}

test('keeps the rows on screen while the next page loads', async () => {
  const result = await renderFirstPage();
  act(() => result.current.loadMore());
  expect(result.current.data).toEqual([0, 1]);
});

test('stops after a page that is not full', async () => {
  const result = await renderFirstPage();
  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current).toMatchObject({ data: [0, 1, 2], hasMore: false }));
});
