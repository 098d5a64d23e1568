// Draws the icons of both native projects from assets/icon.svg.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const GREEN = '#1B5E43';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/PestTreatmentLog/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

interface Style {
  /** The mark's share of the width. */
  markSize: number;
  /** SVG for what lies behind the mark. */
  ground?: string;
  opaque?: boolean;
}

const tile = (radius: string) =>
  `<rect width="100%" height="100%" rx="${radius}" fill="${GREEN}"/>`;

const STYLES = {
  // The App Store refuses an icon that has an alpha channel.
  square: { markSize: 0.66, ground: tile('0'), opaque: true },
  rounded: { markSize: 0.66, ground: tile('22%') },
  // A launcher may crop an adaptive icon to a circle of 66 of its 108 points.
  adaptive: { markSize: 0.44 },
  statusBar: { markSize: 0.92 },
} satisfies Record<string, Style>;

async function draw(file: string, pixels: number, { markSize, ground = '', opaque }: Style) {
  const margin = Math.round((pixels * (1 - markSize)) / 2);
  const mark = sharp('assets/icon.svg').resize(pixels - 2 * margin);
  const canvas = sharp(Buffer.from(`<svg width="${pixels}" height="${pixels}">${ground}</svg>`));
  const icon = canvas.composite([{ input: await mark.toBuffer() }]);
  await mkdir(path.dirname(file), { recursive: true });
  await (opaque ? icon.removeAlpha() : icon).png({ compressionLevel: 9 }).toFile(file);
}

async function main() {
  await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024, STYLES.square);
  for (const scale of [2, 3]) {
    await draw(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, 96 * scale, STYLES.rounded);
  }
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
    await draw(`${launcher}.png`, 48 * scale, STYLES.rounded);
    await draw(`${launcher}_foreground.png`, 108 * scale, STYLES.adaptive);
    await draw(`${ANDROID}/drawable-${density}/ic_notification.png`, 24 * scale, STYLES.statusBar);
  }
}

void main();
