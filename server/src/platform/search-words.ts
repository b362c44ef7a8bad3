/** Lower case, without diacritics. `đ` is a letter of its own, which normalization leaves as it is. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replaceAll('đ', 'd');
}

/** Distinct folded words, without punctuation, and so without LIKE wildcards. */
export function extractWords(text: string): string[] {
  return [...new Set(foldText(text).match(/[\p{Letter}\p{Number}]+/gu))];
}
