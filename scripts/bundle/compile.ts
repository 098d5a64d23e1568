import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { OUTPUT, REACT_NATIVE, reactNative, run, type System } from './tools';

export const ENTRIES = { release: 'index.js', preview: 'dev/phone/index.js' };

/** By importer. Paths are relative to the project. */
export type Imports = Record<string, { file: string; isLazy: boolean }[]>;

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json', { paths: [REACT_NATIVE] })),
  'hermesc',
  HERMESC_BY_HOST[process.platform] ?? 'linux64-bin/hermesc',
);

/** Bundles with Metro, with the options of the native builds. */
export async function bundle(build: keyof typeof ENTRIES, system: System): Promise<Imports> {
  const output = `${OUTPUT}/${build}.${system}`;
  const options = [
    `--platform=${system}`,
    `--entry-file=${ENTRIES[build]}`,
    `--bundle-output=${output}.js`,
    `--config=${path.join(__dirname, 'metro.config.js')}`,
    '--dev=false',
    '--minify=false',
  ];
  await reactNative('cli.js', ['bundle', ...options], { IMPORTS_FILE: `${output}.imports.json` });
  console.log(`ok: ${ENTRIES[build]} bundles for ${system}`);
  return JSON.parse(await readFile(`${output}.imports.json`, 'utf8')) as Imports;
}

/** Hermes refuses some syntax that Metro lets through. */
export async function compileRelease(system: System): Promise<void> {
  const output = `${OUTPUT}/release.${system}`;
  await run(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${output}.hbc`, `${output}.js`]);
  const { size } = await stat(`${output}.hbc`);
  console.log(`ok: the ${system} release compiles for Hermes (${(size / 1e6).toFixed(1)} MB)`);
}
