const mockLoadFirebaseApp = jest.fn();
const mockCrashlytics = {
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
};

jest.mock('@react-native-firebase/app', () => mockLoadFirebaseApp());
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);

const createReporter = ({isLinked, apps}) => {
  jest.resetModules();
  jest.clearAllMocks();
  mockLoadFirebaseApp.mockReturnValue({getApps: () => apps});
  jest
    .spyOn(require('react-native').TurboModuleRegistry, 'get')
    .mockReturnValue(isLinked ? {} : null);
  return require('../crashReporter').createCrashReporter();
};

it('does not load Firebase in a build that does not link it', () => {
  const reporter = createReporter({isLinked: false});

  reporter.recordError(new Error('Failed.'));

  expect(mockLoadFirebaseApp).not.toHaveBeenCalled();
});

it('records nothing when Firebase is linked but not configured', () => {
  const reporter = createReporter({isLinked: true, apps: []});

  reporter.recordError(new Error('Failed.'));

  expect(mockCrashlytics.recordError).not.toHaveBeenCalled();
});

it('starts Crashlytics before any error is recorded', () => {
  createReporter({isLinked: true, apps: ['[DEFAULT]']});

  expect(mockCrashlytics.getCrashlytics).toHaveBeenCalled();
});

it('records an error with its group name', () => {
  const reporter = createReporter({isLinked: true, apps: ['[DEFAULT]']});
  const error = new Error('Failed.');

  reporter.recordError(error, 'GET /events');

  expect(mockCrashlytics.recordError).toHaveBeenCalledWith(
    'instance',
    error,
    'GET /events',
  );
});
