import { RefusalError } from '@sopan/domain/errors';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import { type AnyObjectSchema, type InferType, ValidationError } from 'yup';

/** Casts `input` and drops unknown fields. */
export function validateInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new RefusalError('invalid-argument', `path=${error.path} failed test=${error.type}`, {
      // A type error quotes the value, which may be megabytes long.
      userMessage: error.type === 'typeError' ? 'Check this value.' : error.message,
      ...(error.path && { fieldName: error.path }),
    });
  }
}

/** Passes a `RefusalError` to the caller. Any other error is logged and reported as `internal`. */
export function exposeRefusals<Result>(
  handleRequest: (request: CallableRequest<unknown>) => Promise<Result>,
): (request: CallableRequest<unknown>) => Promise<Result> {
  return async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof RefusalError) {
        throw new HttpsError(error.code, error.message, error.details);
      }
      throw error;
    }
  };
}
