import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from '@dev/expoCli';

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readProjectFile(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Returns the standard output. On a failure, the error's message includes the standard error. */
export async function runProgram(
  programPath: string,
  programArguments: string[],
  variables: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(programPath, programArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production', ...variables },
    maxBuffer: Infinity,
  });
  return stdout;
}

async function runAutolinking<Result>(command: string, platform: string): Promise<Result> {
  const scriptPath = resolveProjectPath('node_modules/expo/bin/autolinking');
  return JSON.parse(
    await runProgram(process.execPath, [scriptPath, command, '--json', '--platform', platform]),
  );
}

/** Returns the sorted names of the packages that Gradle or CocoaPods links into the app. */
export async function listLinkedPackages(platform: 'android' | 'ios'): Promise<string[]> {
  const [{ dependencies }, { modules }] = await Promise.all([
    runAutolinking<{ dependencies: object }>('react-native-config', platform),
    runAutolinking<{ modules: { packageName: string }[] }>(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    ),
  ]);
  const packageNames = [...Object.keys(dependencies), ...modules.map(module => module.packageName)];
  return [...new Set(packageNames)].sort();
}
