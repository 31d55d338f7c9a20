// The functions log each fault that these tests cause.
jest.mock('firebase-functions', () => ({ logger: { error: jest.fn(), warn: jest.fn() } }));
