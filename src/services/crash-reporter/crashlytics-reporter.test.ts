import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from './crashlytics-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));

function throwFirebaseError(): never {
  throw new Error('No Firebase app has been created');
}

describe('Crashlytics reporter', () => {
  it('records an error', () => {
    const error = new Error('Render failed');

    createCrashlyticsReporter().recordError(error);

    expect(recordError).toHaveBeenCalledWith('instance', error);
  });

  it('leaves out the content of a thrown value that is not an Error', () => {
    createCrashlyticsReporter().recordError('session-token');

    expect(recordError).toHaveBeenCalledWith('instance', new Error('A string was thrown'));
  });

  it('starts when Firebase does not', () => {
    jest.mocked(getCrashlytics).mockImplementationOnce(throwFirebaseError);

    expect(createCrashlyticsReporter).not.toThrow();
  });

  it('ignores a failure to record', () => {
    jest.mocked(recordError).mockImplementationOnce(throwFirebaseError);
    const reporter = createCrashlyticsReporter();

    expect(() => reporter.recordError(new Error('Render failed'))).not.toThrow();
  });
});
