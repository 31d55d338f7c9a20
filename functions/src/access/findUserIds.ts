import { chunk, uniq } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';

const MAX_LOOKUP_SIZE = 100;

/** Maps each lower-case e-mail that has signed in before to its uid. */
export async function findUserIds(emails: string[]): Promise<Map<string, string>> {
  const results = await Promise.all(
    chunk(uniq(emails), MAX_LOOKUP_SIZE).map((batch) =>
      getAuth().getUsers(batch.map((email) => ({ email }))),
    ),
  );
  // An account made through Firebase's public sign-up API has not proved that it owns its e-mail.
  const verifiedUsers = results.flatMap(({ users }) => users).filter((user) => user.emailVerified);
  return new Map(verifiedUsers.map(({ email = '', uid }) => [email, uid]));
}
