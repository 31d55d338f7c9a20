import AsyncStorage from '@react-native-async-storage/async-storage';

import { describeCount, describeDocument, type ReadDescriptor } from './descriptors';
import type { ReadObserver } from './firestoreReads';
import { ReadCache } from './ReadCache';
import { ReadStore } from './ReadStore';

const COURSE = describeDocument('courses/c1');

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function settle() {
  return jest.advanceTimersByTimeAsync(0);
}

async function openRead(descriptor: ReadDescriptor = COURSE, scope = 'user') {
  const observers: ReadObserver[] = [];
  const stopListening = jest.fn();
  const fetch = jest.fn(async () => 'fetched');
  const store = new ReadStore({
    scope,
    fetch,
    cache: new ReadCache(AsyncStorage),
    listen: (_, observer) => {
      observers.push(observer);
      return stopListening;
    },
  });
  const unsubscribe = store.subscribe(descriptor, () => undefined);
  await settle();
  return { store, observers, server: observers[0]!, stopListening, unsubscribe, fetch };
}

async function cacheCourse() {
  (await openRead()).server.onData('cached');
  await settle();
}

test('shares one listener between equal descriptors', async () => {
  const { store, observers } = await openRead();
  store.subscribe({ ...COURSE }, () => undefined);
  expect(observers).toHaveLength(1);
});

test('stops listening after the last subscriber has left', async () => {
  const { stopListening, unsubscribe } = await openRead();
  unsubscribe();
  await settle();
  expect(stopListening).toHaveBeenCalledTimes(1);
});

test('shows the cached copy and its age before any reply', async () => {
  await cacheCourse();
  const { store } = await openRead();
  expect(store.getState(COURSE)).toEqual({ status: 'ready', data: 'cached', cachedAt: Date.now() });
});

test("does not show another scope's cached copy", async () => {
  await cacheCourse();
  const { store } = await openRead(COURSE, 'otherUser');
  expect(store.getState(COURSE).status).toBe('loading');
});

test('keeps the data, now with an age, when the connection drops', async () => {
  const { store, server } = await openRead();
  server.onData('live');
  server.onDisconnect();
  expect(store.getState(COURSE)).toEqual({ status: 'ready', data: 'live', cachedAt: Date.now() });
});

test('replaces the cached copy with no access when the read is denied', async () => {
  await cacheCourse();
  const { store, server } = await openRead();
  server.onError({ code: 'permission-denied' });
  expect(store.getState(COURSE)).toEqual({ status: 'noAccess', cachedAt: null });
});

test('removes the cached copy of a denied read', async () => {
  await cacheCourse();
  (await openRead()).server.onError({ code: 'permission-denied' });
  await settle();
  expect((await openRead()).store.getState(COURSE).status).toBe('loading');
});

test('reports an error when the server does not reply', async () => {
  const { store } = await openRead();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(store.getState(COURSE).status).toBe('error');
});

test('recovers from an error on refresh', async () => {
  const { store, server, observers } = await openRead();
  server.onError({ code: 'unavailable' });
  store.refresh();
  observers[1]?.onData('live');
  expect(store.getState(COURSE).data).toBe('live');
});

test('repeats a count on refresh, and not a live read', async () => {
  const { store, observers } = await openRead(describeCount('courses'));
  store.subscribe(COURSE, () => undefined);
  store.refresh();
  expect(observers).toHaveLength(3);
});

test('prefetches only while the cached copy is too old', async () => {
  const { store, fetch } = await openRead(describeCount('courses'));
  await store.prefetch(COURSE, 1000);
  await store.prefetch(COURSE, 1000);
  expect(fetch).toHaveBeenCalledTimes(1);
});
