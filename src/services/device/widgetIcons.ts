// An Android widget cannot render lucide's components, so these are the same icons as SVG text.
const paths = {
  flame:
    'M12 3q1 4 4 6.5t3 5.5a1 1 0 0 1-14 0 5 5 0 0 1 1-3 1 1 0 0 0 5 0c0-2-1.5-3-1.5-5q0-2 2.5-4',
  trophy:
    'M4 22h16M6 9a6 6 0 0 0 12 0V3a1 1 0 0 0-1-1H7a1 1 0 0 0-1 1zM6 9H4.5a1 1 0 0 1 0-5H6M18 9h1.5a1 1 0 0 0 0-5H18M10 14.7V17l-3 5M14 14.7V17l3 5',
  user: 'M2 12a10 10 0 0 0 20 0a10 10 0 0 0-20 0M8 10a4 4 0 0 0 8 0a4 4 0 0 0-8 0M18 20a6 6 0 0 0-12 0',
};

export type WidgetIconName = keyof typeof paths;

export function createIconSvg(name: WidgetIconName, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${paths[name]}" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}
