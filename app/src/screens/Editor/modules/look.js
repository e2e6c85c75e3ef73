import { MAX_FONT_SCALE, token } from '../../../theme';

/** The theme as the custom properties that the web view's style sheets read. */
export const lookOf = (fontScale) => ({
  '--accent': token('$colorAccent'),
  '--base': token('$colorBase'),
  '--card': token('$colorBorder'),
  '--danger': token('$colorError'),
  '--faint': token('$colorContentFaint'),
  '--font-body': token('$fontText'),
  '--font-bold': token('$fontTextBold'),
  '--font-code': token('$fontCode'),
  '--font-heading': token('$fontSerifBold'),
  '--muted': token('$colorContentLight'),
  '--on-accent': token('$colorOnAccent'),
  '--rule': token('$colorRule'),
  '--scale': Math.min(fontScale, MAX_FONT_SCALE),
  '--selection': token('$colorSelection'),
  '--text': token('$colorContent'),
  '--underline': token('$colorUnderline'),
  colorScheme: token('$theme'),
});
