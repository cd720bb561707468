import type { ConfigContext, ExpoConfig } from 'expo/config';

const REQUIRED_VARIABLES = {
  EXPO_PUBLIC_API_URL: {
    pattern: /^https:\/\/\S*[^\s/]$/,
    expected: 'an https URL with no trailing slash',
  },
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: {
    pattern: /\.apps\.googleusercontent\.com$/,
    expected: "Google's web client ID",
  },
};

/** Adds the settings of one deployment to app.json, and stops a build that lacks them. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const environment = process.env;
  const errors = Object.entries(REQUIRED_VARIABLES)
    .filter(([name, { pattern }]) => !pattern.test(environment[name] ?? ''))
    .map(([name, { expected }]) => `${name} must be ${expected}.`);
  if (errors.length > 0) {
    throw new Error(`${errors.join(' ')} See .env.example.`);
  }

  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: environment.GOOGLE_SERVICES_PLIST },
    android: { ...config.android, googleServicesFile: environment.GOOGLE_SERVICES_JSON },
  };
}
