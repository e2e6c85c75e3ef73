import { DefaultTheme } from '@satoshi-ltd/nano-design';

export const common = {
  ...DefaultTheme,

  $colorAccent: '#FEF984',
  $colorOnAccent: '#000000',

  $fontText: 'font-default',
  $fontTextBold: 'font-bold',
  $fontSerif: 'font-default-secondary',
  $fontSerifBold: 'font-bold-secondary',
  $fontCode: 'font-code',

  $borderRadius: 8,
  $borderWidth: 1,
  $pillRadius: 32,

  $touchSize: 44,
  $headerHeight: 56,
  $columnWidth: 720,
  $wideColumnWidth: 1080,
  $sheetWidth: 520,
};
