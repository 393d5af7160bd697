import { expect, importSampleHistory, test } from './support/fixtures.ts';

const TRICKY = `<img src=x onerror="alert(1)"> 100% 'ok' 🚴 مرحبا`;

/** A rider with shared rides, whom `rider` follows, and the newest of those rides. */
async function followedRider(server, rider) {
  const friend = await server.signIn();
  await friend.call('updateMe', { body: { defaultVisibility: 'followers' } });
  await importSampleHistory(friend, 'hammerhead');
  await rider.call('follow', { params: { id: friend.id } });
  const [{ id }] = (await friend.call('listRides')).rides;
  return { friend, params: { id } };
}

async function comment(page, text) {
  await page.getByRole('textbox', { name: 'Add a comment' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('a rider finds someone, follows them and smiles at their ride', async ({
  page,
  server,
  rider,
  openApp,
  snap,
}) => {
  const { friend, params } = await followedRider(server, rider);
  await friend.call('updateMe', { body: { displayName: TRICKY } });
  await rider.call('unfollow', { params: { id: friend.id } });
  await openApp('/community');
  await expect(page.getByText('Follow riders to fill your feed')).toBeVisible();

  await page.getByRole('button', { name: 'Find riders' }).last().click();
  await page.getByRole('textbox', { name: "Rider's name" }).fill('<img');
  await page.getByRole('button', { name: `Follow ${TRICKY}` }).click();
  await expect(page.getByRole('button', { name: `Unfollow ${TRICKY}` })).toBeVisible();
  await snap('rider-search');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Smile, 0 so far' }).first().click();
  await expect(page.getByRole('button', { name: 'Take your smile back, 1 so far' })).toBeVisible();
  expect(await friend.call('listComments', { params })).toMatchObject({ smileCount: 1 });
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
  await snap('feed');
});

test('Acceptance check 10: an offline comment is pending, and posts once on reconnect', async ({
  page,
  context,
  server,
  rider,
  openApp,
  snap,
}) => {
  const { friend, params } = await followedRider(server, rider);
  await openApp(`/rides/${params.id}/comments`);
  await expect(page.getByText('No comments yet')).toBeVisible();

  await context.setOffline(true);
  await comment(page, TRICKY);
  await expect(page.getByText('Pending')).toBeVisible();
  await snap('comment-pending');
  expect((await friend.call('listComments', { params })).comments).toEqual([]);

  // The first try reaches the server, but its answer is lost, and then the app restarts.
  let loseAnswer;
  const answerLost = new Promise((resolve) => (loseAnswer = resolve));
  await page.route(
    ({ pathname }) => pathname === `/rides/${params.id}/comments`,
    async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      await route.abort();
      loseAnswer();
    },
  );
  await context.setOffline(false);
  await answerLost;
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();

  await expect(page.getByRole('button', { name: 'Delete comment' })).toBeVisible();
  await expect.poll(() => page.evaluate('localStorage.outbox')).toContain('"reactions":[]');
  expect((await friend.call('listComments', { params })).comments).toMatchObject([
    { body: TRICKY },
  ]);

  await page.getByRole('button', { name: 'Delete comment' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No comments yet')).toBeVisible();
});

test('a refused comment says why and keeps its text', async ({ page, server, rider, openApp }) => {
  const { friend, params } = await followedRider(server, rider);
  await openApp(`/rides/${params.id}/comments`);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await friend.call('updateRide', { params, body: { visibility: 'private' } });

  await comment(page, 'Chapeau');
  await expect(page.getByText(/^Not posted.*not shared with you/)).toBeVisible();
  await expect(page.getByText('Chapeau')).toBeVisible();
});

test('a rider blocks a follower', async ({ page, server, rider, openApp, snap }) => {
  const follower = await server.signIn();
  await follower.call('follow', { params: { id: rider.id } });
  await openApp('/followers');
  await page.getByRole('button', { name: /^Block / }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Unblock / })).toBeVisible();
  await snap('followers');
  expect((await follower.call('listConnections')).following).toEqual([]);
});
