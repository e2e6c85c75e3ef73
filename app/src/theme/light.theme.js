import { common } from './common.theme';

export const light = {
  ...common,
  $theme: 'light',

  $colorBase: '#FFFEFE',
  $colorBorder: '#F0F0F0',
  $colorRule: '#DDDDDD',
  $colorContent: '#000000',
  $colorContentLight: '#555555',
  $colorContentFaint: '#6B6B6B',
  $colorSelection: '#FEF984',
  $colorUnderline: '#D9CC00',
  $colorError: '#B3261E',
  $colorSuccess: '#17692F',
  $colorAdded: '#DDF5DF',
  $colorRemoved: '#FDE3E1',
  $colorVeil: 'rgba(255, 254, 254, 0.72)',
};
