import type {
  CommandInput,
  CommandName,
  CommandRequest,
  CommandResult,
} from '@sopan/domain/commands/commandTable';
import { type RefusalCode, type RefusalDetails, RefusalError } from '@sopan/domain/errors';
import { FUNCTIONS_REGION } from '@sopan/domain/region';
import { getAuth } from 'firebase-admin/auth';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/emulators/addresses';
import { buildCommandRequest } from '../../dev/fixtures/commandRequest';
import type { Member } from './college';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`;

const idTokenByUserId = new Map<string, Promise<string>>();

async function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!text.startsWith('{')) throw new Error(`url=${url} returned ${response.status}: ${text}`);
  return JSON.parse(text);
}

async function createIdToken(userId: string): Promise<string> {
  const token = await getAuth().createCustomToken(userId);
  return (await postJson(SIGN_IN_URL, { token, returnSecureToken: true })).idToken;
}

function getIdToken(userId: string): Promise<string> {
  const idToken = idTokenByUserId.get(userId) ?? createIdToken(userId);
  idTokenByUserId.set(userId, idToken);
  return idToken;
}

/** Calls a function over HTTP; `caller` null is signed out. A refusal throws a `RefusalError`. */
export async function callFunction<Result = unknown>(
  functionName: string,
  data: unknown,
  caller: { userId: string } | null = null,
  headers: Record<string, string> = {},
): Promise<Result> {
  const { result, error } = await postJson(
    `${FUNCTIONS_URL}/${functionName}`,
    { data },
    { ...headers, ...(caller && { Authorization: `Bearer ${await getIdToken(caller.userId)}` }) },
  );
  if (!error) return result;
  if (!error.details?.userMessage) {
    throw new Error(`${functionName} failed with ${error.status}; see the emulators' output`);
  }
  const code = error.status.toLowerCase().replaceAll('_', '-');
  throw new RefusalError(code, error.message, error.details);
}

/** `overrides` can repeat a `requestId`, or claim another `role` or `institutionId`. */
export function runCommand<Name extends CommandName>(
  member: Member,
  commandName: Name,
  input: CommandInput<Name>,
  overrides: Partial<Pick<CommandRequest, 'requestId' | 'role' | 'institutionId'>> = {},
): Promise<CommandResult<Name>> {
  const request = { ...buildCommandRequest(member, commandName, input), ...overrides };
  return callFunction('executeCommand', request, member);
}

/** Fails when `request` succeeds, or rejects with anything but a refusal. */
export async function getRefusal(
  request: Promise<unknown>,
): Promise<RefusalDetails & { code: RefusalCode }> {
  const result = await request.catch((error: unknown) => {
    if (error instanceof RefusalError) return error;
    throw error;
  });
  if (result instanceof RefusalError) return { code: result.code, ...result.details };
  throw new Error(`expected a refusal, but got result=${JSON.stringify(result)}`);
}
