import { readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { check, OUTPUT, reactNative, SYSTEMS, type System } from './tools';

type BySystem = Partial<Record<System, object | null>>;

interface Autolinking {
  project: BySystem;
  dependencies: Record<string, { platforms: BySystem }>;
}

const folderOf = (library: string) => `node_modules/${library}`;

const nativeLibraries = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' && readdirSync(folderOf(name)).some(file => file.endsWith('.podspec')),
);

export async function checkAutolinking(): Promise<void> {
  const found = JSON.parse(await reactNative('cli.js', ['config'])) as Autolinking;
  for (const system of SYSTEMS) {
    check(`the ${system} project links ${nativeLibraries.length} native libraries`, [
      ...(found.project[system] ? [] : ['The project itself was not found.']),
      ...nativeLibraries.filter(name => !found.dependencies[name]?.platforms[system]),
    ]);
  }
}

function specNameOf(library: string): string[] {
  const manifest = readFileSync(`${folderOf(library)}/package.json`, 'utf8');
  const { codegenConfig } = JSON.parse(manifest) as { codegenConfig?: { name: string } };
  return codegenConfig ? [codegenConfig.name] : [];
}

export async function checkCodegen(system: System): Promise<void> {
  const folder = `${OUTPUT}/codegen-${system}`;
  await reactNative('scripts/generate-codegen-artifacts.js', [
    '-p',
    '.',
    '-t',
    system,
    '-o',
    folder,
  ]);
  const generated = readdirSync(folder, { recursive: true, withFileTypes: true });
  const specs = nativeLibraries.flatMap(specNameOf);
  check(
    `codegen for ${system} covers ${specs.length} libraries`,
    specs.filter(spec => !generated.some(({ name }) => name === `${spec}.h`)),
  );
}
