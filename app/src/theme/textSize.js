import { PixelRatio } from 'react-native';

const LARGE_FROM = 1.4;

/** Text follows the reader's size setting up to this. */
export const MAX_FONT_SCALE = 2;

/** Whether the reader's text size is so large that layouts should give words more room. */
export const hasLargeText = () => PixelRatio.getFontScale() >= LARGE_FROM;
