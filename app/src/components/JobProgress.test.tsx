import type { Job } from '@sopan/domain/jobs/types';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { createReadyResult } from '../hooks/readResult';
import { useJob } from '../hooks/useJob';
import { sendCommand } from '../services/commands';
import { JobProgress } from './JobProgress';

jest.mock('../hooks/useJob');
jest.mock('../services/commands');

function renderJob(fields: Partial<Job> = {}) {
  const job = {
    id: 'job1',
    status: 'running',
    doneCount: 3,
    totalCount: 12,
    updatedAt: Date.now(),
  };
  jest.mocked(useJob).mockReturnValue(createReadyResult({ ...job, ...fields } as Job));
  renderWithProviders(<JobProgress jobId="job1" title="Importing" doneTitle="Imported" />);
}

beforeEach(() => jest.useFakeTimers());

test('shows the count of a running job, without a way to resume', () => {
  renderJob();
  expect(screen.getByText('3 of 12')).toBeOnTheScreen();
  expect(screen.queryByText('Resume')).toBeNull();
});

test('shows doneTitle for a finished job', () => {
  renderJob({ status: 'done' });
  expect(screen.getByText('Imported')).toBeOnTheScreen();
});

test('offers to resume a job that has stopped reporting', () => {
  renderJob();
  act(() => jest.advanceTimersByTime(100_000));
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('shows why a job failed, and resumes it', async () => {
  jest.mocked(sendCommand).mockResolvedValue({ isOk: true, result: null } as never);
  renderJob({ status: 'failed', failureMessage: 'The import stopped.' });
  expect(screen.getByText('The import stopped.')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Resume' })));
  expect(jest.mocked(sendCommand).mock.lastCall?.[1]).toMatchObject({
    commandName: 'resumeJob',
    input: { jobId: 'job1' },
  });
});
