import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** The Expo CLI contacts no server, and leaves tsconfig.json alone. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};
