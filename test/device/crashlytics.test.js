import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from '../../util/device/crashlytics';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
}));

const uploadingHandler = jest.fn();

beforeEach(() => {
  global.ErrorUtils = { getGlobalHandler: () => uploadingHandler, setGlobalHandler: jest.fn() };
});

const serializeError = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

test.each([
  ['a parser message', new SyntaxError('Unexpected token in {"title":"Therapy"')],
  ['a message like a stack frame', new Error('Bad notes\n    at Therapy 10:30:00')],
  [
    'a file name',
    Object.assign(new Error('Copy failed'), { code: 'Therapy.pdf', path: 'Therapy.pdf' }),
  ],
  ['a thrown string', 'Therapy'],
])('does not report %s', (_, error) => {
  createCrashlyticsReporter().record(error);
  const [, reported] = recordError.mock.lastCall;
  expect(reported).toBeInstanceOf(Error);
  expect(serializeError(reported)).not.toContain('Therapy');
});

test('reports the error type and stack frames', () => {
  createCrashlyticsReporter().record(new TypeError('Therapy'));
  expect(recordError.mock.lastCall[1].stack).toMatch(/TypeError\n\s+at .*crashlytics\.test\.js/);
});

test('redacts an uncaught error before the handler of Crashlytics', () => {
  createCrashlyticsReporter();
  ErrorUtils.setGlobalHandler.mock.lastCall[0](new RangeError('Therapy'), true);
  expect(uploadingHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});

test('does not throw if reporting fails', () => {
  recordError.mockImplementationOnce(() => {
    throw new Error('Native failure');
  });
  expect(() => createCrashlyticsReporter().record(new Error())).not.toThrow();
});

test('does not start Crashlytics without a Firebase app', () => {
  getApps.mockReturnValueOnce([]);
  createCrashlyticsReporter().record(new Error());
  expect(getCrashlytics).not.toHaveBeenCalled();
});
