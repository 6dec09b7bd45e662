// Writes the fonts of Studio's cards, and the table of their character widths.
import {copyFile, mkdir, readFile, writeFile} from 'node:fs/promises';
import {create as parseFont} from 'fontkit';
import range from 'lodash-es/range.js';
import subsetFont from 'subset-font';
import {writeGeneratedFile} from './writeGeneratedFile.mjs';

const PACKAGE_DIRECTORY = 'node_modules/@expo-google-fonts';
const OUTPUT_DIRECTORY = 'assets/bundled/fonts';

const SOURCE_PATHS = [
  'noto-serif/400Regular/NotoSerif_400Regular.ttf',
  'noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf',
  'inter/400Regular/Inter_400Regular.ttf',
  'inter/500Medium/Inter_500Medium.ttf',
  'inter/600SemiBold/Inter_600SemiBold.ttf',
];

// Inclusive. Together they cover the app's 25 languages.
const CODE_POINT_RANGES = [
  [0x20, 0x7e], // ASCII
  [0xa0, 0x17f], // Latin-1, Latin Extended-A
  [0x218, 0x21b], // Romanian
  [0x2bc, 0x2bc], // Ukrainian apostrophe
  [0x384, 0x3ce], // Greek
  [0x400, 0x45f], // Cyrillic
  [0x490, 0x491], // Ukrainian
  [0x2010, 0x2026], // Dashes, quotation marks, ellipsis
  [0x202f, 0x202f], // Narrow no-break space
  [0x20ac, 0x20ac], // Euro sign
];

const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
  range(first, last + 1),
);

const measureCodePoint = (font, codePoint) =>
  font.hasGlyphForCodePoint(codePoint)
    ? Math.ceil(
        (100 * font.glyphForCodePoint(codePoint).advanceWidth) /
          font.unitsPerEm,
      )
    : 0;

await mkdir(OUTPUT_DIRECTORY, {recursive: true});

const widthsByFont = {};
for (const sourcePath of SOURCE_PATHS) {
  const subset = await subsetFont(
    await readFile(`${PACKAGE_DIRECTORY}/${sourcePath}`),
    String.fromCodePoint(...codePoints),
    {targetFormat: 'sfnt'},
  );
  const font = parseFont(subset);
  // iOS finds a font by its PostScript name, and Android by its file name.
  await writeFile(`${OUTPUT_DIRECTORY}/${font.postscriptName}.ttf`, subset);
  widthsByFont[font.postscriptName] = codePoints.map(codePoint =>
    measureCodePoint(font, codePoint),
  );
}

for (const packageName of ['inter', 'noto-serif']) {
  await copyFile(
    `${PACKAGE_DIRECTORY}/${packageName}/LICENSE_FONT`,
    `${OUTPUT_DIRECTORY}/OFL-${packageName}.txt`,
  );
}

await writeGeneratedFile(
  'src/screens/studio/card/text/characterWidths.js',
  `${OUTPUT_DIRECTORY} by \`npm run generate:fonts\``,
  `/** Inclusive. */
   export const CODE_POINT_RANGES = ${JSON.stringify(CODE_POINT_RANGES)};

   /**
    * The advance width of each code point of CODE_POINT_RANGES, in hundredths of an
    * em and rounded up, or 0 for a missing glyph.
    */
   export const WIDTHS_BY_FONT = ${JSON.stringify(widthsByFont)};`,
);
