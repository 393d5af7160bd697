import { expect, test } from './support/fixtures.ts';

test('the address that the server prints leads to the app', async ({ page, server }) => {
  await page.goto(server.url);
  await expect(page).toHaveURL(/\/app\//);
  await expect(page.getByRole('button', { name: /sign in/i }).first()).toBeVisible();
});

test("the app's page is always revalidated, and its scripts are kept", async ({ request }) => {
  const page = await request.get('/app/rides/some-ride');
  expect(page.headers()['cache-control']).toBe('no-cache');

  const [, address] = /<script src="([^"]+)"/.exec(await page.text());
  const script = await request.get(address);
  expect(script.headers()['cache-control']).toContain('immutable');
  expect(script.headers()['content-encoding']).toBe('br');
});
