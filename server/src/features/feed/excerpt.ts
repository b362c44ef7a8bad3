export const MAX_EXCERPT_LENGTH = 300;

/** Shortens the full text of an imported post to MAX_EXCERPT_LENGTH code points. */
export function createExcerpt(text: string): string {
  const codePoints = [
    ...text
      .split(/[\r\n]+/)
      .map(line => line.replace(/[\s\p{Cc}]+/gu, ' ').trim())
      .filter(line => line !== '')
      .join('\n')
      .normalize('NFC'),
  ];
  if (codePoints.length <= MAX_EXCERPT_LENGTH) return codePoints.join('');
  const start = codePoints.slice(0, MAX_EXCERPT_LENGTH - 1).join('');
  return `${start.trimEnd()}…`;
}
