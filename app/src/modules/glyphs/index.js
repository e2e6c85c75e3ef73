import { common } from './common';
import { editor } from './editor';
import { finding } from './finding';
import { integrations } from './integrations';
import { sharing } from './sharing';

/** Every icon of the app, as its MaterialCommunityIcons name. */
export const GLYPHS = { ...common, ...editor, ...finding, ...sharing, ...integrations };
