/** Lower-cases `text` and removes its accents, so that "Pedágio" and "pedagio" compare as equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

/** Reduces `name` to its folded letters and digits: "Santa Bárbara d'Oeste" gives "santabarbaradoeste". */
export function createNameKey(name: string): string {
  return foldText(name).replace(/[^\p{Letter}\d]/gu, '');
}
