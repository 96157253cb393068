import * as Sentry from '@sentry/react-native';
import { createCrashReports } from '../crashReports';

const mockSend = jest.fn(async () => ({}));

// The real SDK, with a transport that keeps what would have been sent.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });

  return { ...sdk, init: options => sdk.init({ ...options, transport }) };
});

afterAll(() => Sentry.close());

it('is off without a DSN', () => {
  createCrashReports(undefined).capture(new Error('Broken'));

  expect(Sentry.getClient()).toBeUndefined();
});

it('sends an error’s type and stack, with no text, member or location', async () => {
  // In development the SDK would ask Metro to translate the stack.
  jest.replaceProperty(global, '__DEV__', false);
  const reports = createCrashReports('https://key@sentry.example/1');
  Sentry.setUser({ email: 'maya@example.com' });
  Sentry.setExtra('position', '53.8012');
  Sentry.addBreadcrumb({ message: 'GET /gyms?lat=53.8012' });

  reports.capture(new TypeError('see you at 6', { cause: new Error('lat=53.8012') }));
  reports.capture({ body: 'see you at 6' });
  await Sentry.flush();

  const items = mockSend.mock.calls.flatMap(([[, envelopeItems]]) => envelopeItems);
  expect(items.map(([header]) => header.type)).toEqual(['event', 'event']);
  expect(JSON.stringify(mockSend.mock.calls)).not.toMatch(/see you|53\.8012|maya/);

  const error = items
    .flatMap(([, event]) => event.exception.values)
    .find(({ type }) => type === 'TypeError');
  expect(error.stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
});
