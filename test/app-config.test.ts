import createConfig from '../app.config';

const VALID_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'example.apps.googleusercontent.com',
};

function createConfigWith(variables: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...VALID_VARIABLES, ...variables });
  return createConfig({
    projectRoot: '.',
    staticConfigPath: null,
    packageJsonPath: null,
    config: { ios: { bundleIdentifier: 'app.example' }, android: { package: 'app.example' } },
  });
}

afterEach(() => jest.restoreAllMocks());

describe('createConfig', () => {
  it.each([undefined, '', 'api.example.com', 'http://api.example.com', 'https://api.example.com/'])(
    'rejects the API URL %p',
    (url) => {
      expect(() => createConfigWith({ EXPO_PUBLIC_API_URL: url })).toThrow(
        'EXPO_PUBLIC_API_URL must be an https URL with no trailing slash.',
      );
    },
  );

  it.each([undefined, 'example'])('rejects the Google client ID %p', (clientId) => {
    expect(() => createConfigWith({ EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: clientId })).toThrow(
      "EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID must be Google's web client ID.",
    );
  });

  it("adds the Firebase file paths to each platform's settings", () => {
    const config = createConfigWith({
      GOOGLE_SERVICES_PLIST: './firebase.plist',
      GOOGLE_SERVICES_JSON: './firebase.json',
    });

    expect(config).toEqual({
      ios: { bundleIdentifier: 'app.example', googleServicesFile: './firebase.plist' },
      android: { package: 'app.example', googleServicesFile: './firebase.json' },
    });
  });
});
