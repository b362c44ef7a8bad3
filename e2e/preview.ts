import { expect } from '@playwright/test';

export async function callServer(method, path, body, session) {
  const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.accessToken}` }),
    },
  });
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

/** Opens the preview at `path`, signed in with `session` or as a guest. */
export async function openPreview(page, path, session) {
  const stored = {
    apiUrl: process.env.E2E_API_URL,
    isInstalled: 'true',
    ...(session && { session: JSON.stringify(session) }),
  };
  await page.addInitScript(values => Object.assign(localStorage, values), stored);
  await page.goto(`${process.env.E2E_PREVIEW_URL}/${path}`);
  await expect(page.getByRole('button').first()).toBeVisible();
}

/** Screens lower in the stack stay in the page, so only visible controls count. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
}

/** Answers the file chooser that `openChooser` opens with a demo photo. */
export async function chooseDemoPhoto(page, name, openChooser) {
  const pendingChooser = page.waitForEvent('filechooser');
  await openChooser();
  await (await pendingChooser).setFiles(`server/dev/demo-photos/${name}.webp`);
}
