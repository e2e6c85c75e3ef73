import { common } from './common';
import { editor } from './editor';
import { features } from './features';

/** Every icon of the app, as its MaterialCommunityIcons name. */
export const GLYPHS = { ...common, ...editor, ...features };
