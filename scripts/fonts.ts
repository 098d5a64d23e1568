// Cuts the report's fonts in assets/fonts out of the Noto families. Run with `npm run fonts`.
import { create, type Font } from 'fontkit';
import fs from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { FALLBACK_FONTS, TEXT_FONTS, type FontFile } from '../src/formats/report/layout/fontFiles';

const FOLDER = path.join(__dirname, '../assets/fonts');

const SOURCES: [FontFile, family: string, style?: string][] = [
  [TEXT_FONTS.regular, 'noto-sans'],
  [TEXT_FONTS.bold, 'noto-sans', '600SemiBold'],
  [FALLBACK_FONTS.emoji, 'noto-emoji'],
  [FALLBACK_FONTS.math, 'noto-sans-math'],
  [FALLBACK_FONTS.symbols, 'noto-sans-symbols'],
  [FALLBACK_FONTS.shapes, 'noto-sans-symbols-2'],
  [FALLBACK_FONTS.korean, 'noto-sans-kr'],
  [FALLBACK_FONTS.chineseAndJapanese, 'noto-sans-sc'],
];

async function main() {
  for (const [file, family, style = '400Regular'] of SOURCES) {
    const [name] = file.fileName.split('-');
    const inPackage = (part: string) => require.resolve(`@expo-google-fonts/${family}/${part}`);
    const source = fs.readFileSync(inPackage(`${style}/${name}_${style}.ttf`));
    const characters = (create(source) as Font).characterSet
      .map(codePoint => String.fromCodePoint(codePoint))
      .filter(character => file.range.test(character));
    // pdfkit is several times faster without layout tables. Emoji need theirs to join sequences.
    const layout =
      file === FALLBACK_FONTS.emoji
        ? {}
        : { keepFeatures: [], dropTables: ['GSUB', 'GPOS', 'GDEF'] };
    const subset = await subsetFont(source, characters.join(''), {
      targetFormat: 'sfnt',
      noHinting: true,
      ...layout,
    });
    fs.writeFileSync(path.join(FOLDER, file.fileName), subset);
    fs.copyFileSync(inPackage('LICENSE_FONT'), path.join(FOLDER, `${name}-OFL.txt`));
  }
}

void main();
