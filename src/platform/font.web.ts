import { AnekLatin_600SemiBold } from '@expo-google-fonts/anek-latin/600SemiBold';

/** Nothing waits for this: text is drawn in the system's face until the file arrives, if it does. */
export function fetchDisplayFont(): void {
  // In a browser build, an imported asset is its address.
  const face = new FontFace('AnekLatin', `url("${AnekLatin_600SemiBold}")`, { display: 'swap' });
  document.fonts.add(face);
  face.load().catch(() => undefined);
}
