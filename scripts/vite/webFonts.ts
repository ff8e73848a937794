import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import type { HtmlTagDescriptor, Plugin } from 'vite';
import { ICON_NAMES } from '../../src/components/primitives/iconNames';

type CodePointRange = readonly [first: number, last: number];

interface FontFace {
  family: string;
  weight: number;
  sourcePath: string;
  ranges: readonly CodePointRange[];
  isPreloaded: boolean;
}

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ICON_PACKAGE = path.join(PROJECT_ROOT, 'node_modules/@react-native-vector-icons/material-design-icons');
const GLYPH_MAP_FILE = 'glyphmaps/MaterialDesignIcons.json';
const ICON_FAMILY = 'MaterialDesignIcons';
const ROBOTO_WEIGHTS = { Regular: 400, Medium: 500, Bold: 700 };

/** Latin-1, punctuation, currency signs and mathematical operators. */
const COMMON_RANGES: CodePointRange[] = [
  [0x0020, 0x00ff],
  [0x2000, 0x22ff],
];
/** Extended Latin, Greek, Cyrillic and Vietnamese. The browser fetches these only for text that needs them. */
const EXTENDED_RANGES: CodePointRange[] = [[0x0100, 0x1fff]];

function readUsedGlyphs(): Record<string, number> {
  const glyphMap: Record<string, number> = JSON.parse(readFileSync(path.join(ICON_PACKAGE, GLYPH_MAP_FILE), 'utf8'));
  return Object.fromEntries(ICON_NAMES.map(name => [name, glyphMap[name]]));
}

function listFontFaces(): FontFace[] {
  const textFaces = Object.entries(ROBOTO_WEIGHTS).flatMap(([style, weight]) => {
    const face = { family: 'Roboto', weight, sourcePath: path.join(PROJECT_ROOT, `assets/fonts/Roboto-${style}.ttf`) };
    return [
      { ...face, ranges: COMMON_RANGES, isPreloaded: true },
      { ...face, ranges: EXTENDED_RANGES, isPreloaded: false },
    ];
  });
  const iconFace: FontFace = {
    family: ICON_FAMILY,
    weight: 400,
    sourcePath: path.join(ICON_PACKAGE, 'fonts/MaterialDesignIcons.ttf'),
    ranges: Object.values(readUsedGlyphs()).map(codePoint => [codePoint, codePoint]),
    isPreloaded: true,
  };
  return [...textFaces, iconFace];
}

function expandRanges(ranges: readonly CodePointRange[]): string {
  return ranges
    .flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, index) => first + index))
    .map(codePoint => String.fromCodePoint(codePoint))
    .join('');
}

async function createSubset(face: FontFace) {
  const source = await subsetFont(readFileSync(face.sourcePath), expandRanges(face.ranges), { targetFormat: 'woff2' });
  const hash = createHash('sha256').update(source).digest('hex').slice(0, 8);
  return { face, source, fileName: `assets/${path.parse(face.sourcePath).name}-${hash}.woff2` };
}

function formatFontFaceRule(face: FontFace, url: string): string {
  const unicodeRange = face.ranges.map(([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`).join(',');
  // An icon has no fallback glyph, so it stays invisible until its font arrives.
  const loading =
    face.family === ICON_FAMILY ? 'font-display:block' : `font-display:swap;unicode-range:${unicodeRange}`;
  return `@font-face{font-family:${face.family};font-weight:${face.weight};src:url("${url}");${loading}}`;
}

function createStyleTag(rules: string[]): HtmlTagDescriptor {
  return { tag: 'style', children: rules.join('\n'), injectTo: 'head' };
}

function createPreloadTag(fileName: string): HtmlTagDescriptor {
  const attrs = { rel: 'preload', as: 'font', type: 'font/woff2', href: `/${fileName}`, crossorigin: true };
  return { tag: 'link', attrs, injectTo: 'head' };
}

function serveWholeFonts(): Plugin {
  return {
    name: 'web-fonts:serve',
    apply: 'serve',
    transformIndexHtml: () => [
      createStyleTag(listFontFaces().map(face => formatFontFaceRule(face, path.posix.join('/@fs', face.sourcePath)))),
    ],
  };
}

function buildFontSubsets(): Plugin {
  let subsets: Awaited<ReturnType<typeof createSubset>>[] = [];
  return {
    name: 'web-fonts:build',
    apply: 'build',
    async buildStart() {
      subsets = await Promise.all(listFontFaces().map(createSubset));
      subsets.forEach(({ fileName, source }) => this.emitFile({ type: 'asset', fileName, source }));
    },
    load: id => (id.endsWith(GLYPH_MAP_FILE) ? JSON.stringify(readUsedGlyphs()) : null),
    transformIndexHtml: () => [
      ...subsets.filter(({ face }) => face.isPreloaded).map(({ fileName }) => createPreloadTag(fileName)),
      createStyleTag(subsets.map(({ face, fileName }) => formatFontFaceRule(face, `/${fileName}`))),
    ],
  };
}

/** Declares the app's fonts in index.html. A build gets WOFF2 subsets, with only the icons of `ICON_NAMES`. */
export function webFonts(): Plugin[] {
  return [serveWholeFonts(), buildFontSubsets()];
}
