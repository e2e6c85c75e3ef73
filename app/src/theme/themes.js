import StyleSheet from 'react-native-extended-stylesheet';

import { dark } from './dark.theme';
import { light } from './light.theme';

const THEMES = { dark, light };

/** Recomputes every style sheet for `'light'` or `'dark'`. */
export const applyTheme = (name) => StyleSheet.build(THEMES[name]);

/** The current value of a token such as `'$colorContent'`, for props that are not styles. */
export const token = (name) => StyleSheet.value(name);
