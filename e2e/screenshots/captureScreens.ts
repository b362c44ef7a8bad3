import { expect, test } from '@playwright/test';
import { createInstance } from 'i18next';
import { resources } from '../../src/i18n/resources';
import { callServer, getControl, openPreview } from '../preview';

const variants = [
  { colorScheme: 'dark', language: 'vi', width: 320 },
  { colorScheme: 'light', language: 'vi', width: 390 },
  { colorScheme: 'dark', language: 'en', width: 390 },
  { colorScheme: 'light', language: 'en', width: 390 },
];

/** Longer than the slowest transition, which is a bottom sheet's. */
const ANIMATION_DURATION_MS = 700;

const sessionCreators = {
  guest: () => undefined,
  newMember: () => callServer('POST', '/test/factories/createMember', {}),
  member: () => callServer('POST', '/test/factories/signInAs', { handle: 'linh_ng' }),
  staff: () => callServer('POST', '/test/factories/signInAs', { handle: 'mod_ha' }),
};

async function createTools(page, language, session, getPath) {
  const t = await createInstance().init({
    resources,
    lng: language,
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
  return {
    page,
    t,
    session,
    pressButton: name => getControl(page, 'button', name).click(),
    pressTab: name => getControl(page, 'tab', name).click(),
    scrollBy: async distance => {
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, distance);
    },
    capture: async name => {
      await expect(
        page.getByRole('progressbar', { name: t('states.loading'), exact: true })
      ).toHaveCount(name.includes('loading') ? 1 : 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: getPath(name) });
    },
  };
}

/**
 * Runs `steps` once per variant, starting at `path` as `role`. Each `capture(name)` in it writes
 * `screenshots/<name>.<scheme>-<language>.png`. A console warning or error fails the run.
 */
export function captureScreens(title, { role = 'guest', path = '' }, steps) {
  for (const { colorScheme, language, width } of variants) {
    test.describe(`${colorScheme}-${language}`, () => {
      test.use({ colorScheme, locale: language, viewport: { width, height: 844 } });

      test(title, async ({ page }) => {
        const problems = [];
        page.on('pageerror', error => problems.push(error.message));
        page.on('console', message => {
          const isProblem = ['warning', 'error'].includes(message.type());
          // The browser logs each failed request, and some screens fail one on purpose.
          if (isProblem && !message.text().startsWith('Failed to load resource'))
            problems.push(message.text());
        });
        const session = await sessionCreators[role]();
        await openPreview(page, path, session);

        await steps(
          await createTools(
            page,
            language,
            session,
            name => `screenshots/${name}.${colorScheme}-${language}.png`
          )
        );

        expect(problems).toEqual([]);
      });
    });
  }
}
