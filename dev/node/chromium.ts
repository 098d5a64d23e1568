import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** The `CHROMIUM_PATH` setting, or else the first Chromium on PATH. */
export function findChromium(): string {
  const onPath = NAMES.map(name => which.sync(name, { nothrow: true }));
  const found = [process.env.CHROMIUM_PATH, ...onPath].find(Boolean);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}
