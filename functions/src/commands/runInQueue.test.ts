import { runInQueue } from './runInQueue';

function createTask(name: string, events: string[]) {
  return async () => {
    events.push(`start ${name}`);
    await new Promise(setImmediate);
    events.push(`end ${name}`);
  };
}

test('runs the tasks of one key in turn, and other keys beside them', async () => {
  const events: string[] = [];

  await Promise.all([
    runInQueue('a', createTask('a1', events)),
    runInQueue('a', createTask('a2', events)),
    runInQueue('b', createTask('b1', events)),
  ]);

  expect(events.slice(0, 2)).toEqual(['start a1', 'start b1']);
  expect(events.indexOf('start a2')).toBeGreaterThan(events.indexOf('end a1'));
});

test('a failed task does not block the next one', async () => {
  const outcomes = await Promise.allSettled([
    runInQueue('a', () => Promise.reject(new Error('refused'))),
    runInQueue('a', () => Promise.resolve('saved')),
  ]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'saved' }]);
});
