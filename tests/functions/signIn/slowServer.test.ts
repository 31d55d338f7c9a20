import { callFunction } from '@sopan/app/src/services/callables';

import { createCollege } from '../../support/college';
import { createSignedInClient } from '../../support/syncPhone';

test('a reply that takes longer than timeoutMs is a failure that can be retried', async () => {
  const { admin } = await createCollege({ studentCount: 1 });
  const { functions } = await createSignedInClient(admin);

  const outcome = await callFunction(functions, 'requestCode', { email: admin.email }, 1);

  expect(outcome).toMatchObject({ isOk: false, failure: { kind: 'timeout' } });
});
