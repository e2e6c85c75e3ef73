import { common } from './common.theme';

export const dark = {
  ...common,
  $theme: 'dark',

  $colorBase: '#000000',
  $colorBorder: '#222222',
  $colorRule: '#3A3A3A',
  $colorContent: '#FFFFFF',
  $colorContentLight: '#999999',
  $colorContentFaint: '#8F8F8F',
  $colorSelection: '#45420F',
  $colorUnderline: '#FEF984',
  $colorError: '#FF8A80',
  $colorSuccess: '#7EDC96',
  $colorAdded: '#12301A',
  $colorRemoved: '#3D1613',
  $colorVeil: 'rgba(0, 0, 0, 0.72)',
};
