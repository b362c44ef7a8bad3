/** Distinct words in lower case, without diacritics or punctuation, and so without LIKE wildcards. */
export function extractWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replaceAll('đ', 'd');
  return [...new Set(normalizedText.match(/[\p{Letter}\p{Number}]+/gu))];
}
