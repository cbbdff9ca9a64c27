import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const APPLICATION_ID = 'app.aplomb';
export const PLATFORMS = ['ios', 'android'] as const;

/** Runs an installed Expo command offline and returns its standard output. */
export function runExpoCommand(
  executable: 'expo/bin/cli' | 'expo/bin/autolinking',
  commandArguments: string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  return execFileSync(process.execPath, [require.resolve(executable), ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
