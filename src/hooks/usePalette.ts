import {useColorScheme} from 'react-native';

import tokens from '@/constant/tokens.json';

const {light, dark, fixed} = tokens.colors;
const LIGHT_PALETTE = {...light, ...fixed};
const DARK_PALETTE: Palette = {...dark, ...fixed};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

/** For props that take a colour value. Use class names everywhere else. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
