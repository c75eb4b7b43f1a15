import {createContext, useContext} from 'react';
import {darkPalette, lightPalette} from './colors';

const PaletteContext = createContext(lightPalette);

/** Gives its children the palette of `tone`, "light" or "dark". */
export function ToneProvider({tone, children}) {
  return <PaletteContext value={tone === 'dark' ? darkPalette : lightPalette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}
