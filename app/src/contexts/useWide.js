import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 840;

/** Whether the window has room for side-by-side layouts, as on a tablet or a desktop. */
export const useWide = () => useWindowDimensions().width >= WIDE_FROM;
