import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(__dirname);

const OFFLINE_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Disables the React Native DevTools download, which ignores EXPO_OFFLINE.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI on the dev project without network access, until this process exits. */
export function spawnExpo(
  cliArguments: string[],
  stdout: 'inherit' | 'pipe'
): ChildProcess {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments, PROJECT_DIRECTORY],
    {
      // NativeWind looks for the Tailwind config in the working directory.
      cwd: path.dirname(PROJECT_DIRECTORY),
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
      stdio: ['ignore', stdout, 'inherit'],
    }
  );
  process.on('exit', () => child.kill());
  return child;
}
