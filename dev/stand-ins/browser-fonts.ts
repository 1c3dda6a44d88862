/// <reference lib="dom.iterable" />
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { Asset } from 'expo-asset';

const FONT_BY_WEIGHT = { 400: Outfit_400Regular, 500: Outfit_500Medium, 600: Outfit_600SemiBold, 700: Outfit_700Bold };

/** Registers the weights as one family, as the expo-font config plugin does on a phone. */
export async function loadBrowserFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_BY_WEIGHT).map(
    ([weight, font]) => new FontFace('Outfit', `url("${Asset.fromModule(font).uri}")`, { weight }),
  );
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
