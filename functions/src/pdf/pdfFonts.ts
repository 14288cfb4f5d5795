import { dirname, join } from 'node:path';

const NOTO_DIRECTORY = join(dirname(require.resolve('@embedpdf/fonts-sc')), '../fonts');

/**
 * The standard PDF fonts cover Western European letters only. DejaVu adds Greek, Cyrillic, Arabic
 * and Hebrew, and Noto adds Chinese and Japanese. A PDF embeds only the glyphs that it uses.
 */
export const FONT_PATHS = {
  regular: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
  mono: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf'),
  hanRegular: join(NOTO_DIRECTORY, 'NotoSansHans-Regular.otf'),
  hanBold: join(NOTO_DIRECTORY, 'NotoSansHans-Bold.otf'),
};
type FontName = keyof typeof FONT_PATHS;

const HAN_OR_KANA = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;

/** pdfkit has no font fallback, so a text with Chinese or Japanese in it is set wholly in Noto. */
export function getFontName(preferredFont: FontName, text: string): FontName {
  if (!HAN_OR_KANA.test(text)) return preferredFont;
  return preferredFont === 'bold' ? 'hanBold' : 'hanRegular';
}
