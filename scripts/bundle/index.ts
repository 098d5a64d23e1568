// Does every step of the phone builds that needs neither Xcode nor the Android SDK.
import { mkdir, rm } from 'node:fs/promises';
import { bundle, compileRelease } from './compile';
import { checkContents } from './contents';
import { checkAutolinking, checkCodegen } from './linking';
import { OUTPUT, SYSTEMS } from './tools';

async function main() {
  await rm(OUTPUT, { recursive: true, force: true });
  await mkdir(OUTPUT, { recursive: true });
  await checkAutolinking();
  for (const system of SYSTEMS) {
    await checkCodegen(system);
    checkContents(system, await bundle('release', system));
    await Promise.all([compileRelease(system), bundle('preview', system)]);
  }
}

void main();
