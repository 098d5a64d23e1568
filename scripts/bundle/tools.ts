import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const SYSTEMS = ['ios', 'android'] as const;
export type System = (typeof SYSTEMS)[number];

export const OUTPUT = 'build/phone';
export const REACT_NATIVE = path.dirname(require.resolve('react-native/package.json'));

/** Gives the program's output, and throws with its complaints if it fails. */
export async function run(program: string, args: string[], variables = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    env: { ...process.env, ...variables },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Runs one of React Native's own scripts, as Gradle and Xcode do. */
export function reactNative(script: string, args: string[], variables = {}): Promise<string> {
  return run(process.execPath, [path.join(REACT_NATIVE, script), ...args], variables);
}

/** Reports whether `rule` holds. A broken one fails the run once the others have been checked. */
export function check(rule: string, offenders: string[]): void {
  console.log([`${offenders.length > 0 ? 'FAILED' : 'ok'}: ${rule}`, ...offenders].join('\n  '));
  if (offenders.length > 0) process.exitCode = 1;
}
