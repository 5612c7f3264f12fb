import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'assets/icons', 'modules', 'package.json', 'plugins'];

// Isolates the commands from Jest's NODE_ENV and from the developer's own settings.
const BASE_ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EAS_BUILD_PROFILE: undefined,
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: undefined,
  GOOGLE_MAPS_ANDROID_API_KEY: undefined,
  GOOGLE_MAPS_IOS_API_KEY: undefined,
  NODE_ENV: undefined,
};

/** Runs an installed package's binary and returns its stdout. Rejects on a non-zero exit code. */
export async function runCommand(
  directory: string,
  [binaryName, ...args]: string[],
  environment: Record<string, string | undefined> = {},
) {
  const binaryPath = path.join(PROJECT_ROOT, 'node_modules/.bin', binaryName!);
  const { stdout } = await promisify(execFile)(binaryPath, args, {
    cwd: directory,
    env: { ...BASE_ENVIRONMENT, ...environment },
  });
  return stdout;
}

/** Returns a temporary directory with the inputs of `expo prebuild`, which edits its project. */
export function createProjectCopy() {
  const directory = mkdtempSync(path.join(tmpdir(), 'tankside-project-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

export function removeDirectory(directory: string) {
  rmSync(directory, { recursive: true, force: true });
}
