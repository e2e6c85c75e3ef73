import { MaterialCommunityIcons } from './iconFont';
import { TEXT_FONTS } from './textFonts';

export const FONTS = { ...TEXT_FONTS, ...MaterialCommunityIcons.font };
