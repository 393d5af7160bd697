import { expect, test } from './support/fixtures.ts';

/** Opens the demo with everything but the app's own files blocked, and gives what was tried. */
async function openDemo(page) {
  await page.goto('/app');
  const button = page.getByRole('button', { name: 'See a demo' });
  await button.waitFor();
  const blocked = [];
  await page.route(
    ({ pathname, protocol }) => protocol === 'http:' && !pathname.startsWith('/app/'),
    (route) => {
      blocked.push(route.request().url());
      return route.abort();
    },
  );
  await button.click();
  await expect(page.getByRole('button', { name: 'Exit demo' })).toBeVisible();
  return blocked;
}

const stored = (page) => page.evaluate('JSON.stringify({ ...localStorage })');

test('Acceptance check 11: a smile in the demo prompts sign-in and saves nothing', async ({
  page,
  snap,
}) => {
  const blocked = await openDemo(page);
  const before = await stored(page);
  await page.getByRole('tab', { name: 'Community' }).click();
  const smile = page.getByRole('button', { name: /^Smile, / }).first();
  const label = await smile.getAttribute('aria-label');
  await snap('demo-feed');
  await smile.click();

  const prompt = page.getByRole('dialog');
  await expect(prompt.getByRole('button', { name: /Sign in/ })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(smile).toHaveAttribute('aria-label', label);
  expect(await stored(page)).toBe(before);
  expect(blocked).toEqual([]);
});
