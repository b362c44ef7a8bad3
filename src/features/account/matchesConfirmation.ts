const COMBINING_ACUTE_ACCENT = '\u0301';

/** The tone mark is optional, and keyboards differ in its position: XOÁ, XÓA or XOA. */
function normalizeWord(word: string): string {
  return word.trim().normalize('NFKD').replace(COMBINING_ACUTE_ACCENT, '').toUpperCase();
}

export function matchesConfirmation(typedText: string, expectedWord: string): boolean {
  return normalizeWord(typedText) === normalizeWord(expectedWord);
}
