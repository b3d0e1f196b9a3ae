import {useSyncExternalStore} from 'react';
import {Appearance} from 'react-native';

import tokens from '@/constant/tokens.json';

const {light, dark, fixed} = tokens.colors;
const LIGHT_PALETTE = {...light, ...fixed};
const DARK_PALETTE: Palette = {...dark, ...fixed};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

function subscribeToAppearance(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** For props that take a colour value. Use class names everywhere else. */
export function usePalette(): Palette {
  const colorScheme = useSyncExternalStore(
    subscribeToAppearance,
    Appearance.getColorScheme,
  );
  return colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
