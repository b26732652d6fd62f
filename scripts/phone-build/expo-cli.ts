import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs an executable of the expo package without network access or telemetry. Returns its stdout. */
export function runExpo(
  executable: 'cli' | 'autolinking',
  cliArguments: string[],
  environment: Record<string, string> = {}
): string {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...cliArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...environment,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
      encoding: 'utf8',
      maxBuffer: Infinity,
    }
  );
}
