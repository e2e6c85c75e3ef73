import { PixelRatio } from 'react-native';

const LARGE_FROM = 1.4;

/** Whether the reader's text size is so large that layouts should give words more room. */
export const hasLargeText = () => PixelRatio.getFontScale() >= LARGE_FROM;
