import { createDemoApi } from './createDemoApi';

const { call } = createDemoApi('2026-09-01');

test("the demo's outdoor rides have sample weather with its cost, and the others have none", async () => {
  const { rides } = await call('listRides', { query: { limit: 200 } });
  const [outdoor, indoor] = await Promise.all(
    ['outdoor', 'indoor'].map(async (wanted) => {
      const { id } = rides.find(({ kind }) => kind === wanted);
      return call('getWeather', { params: { id } });
    }),
  );

  expect(outdoor).toMatchObject({ state: 'ready', source: 'sample', costS: expect.any(Number) });
  expect(indoor).toMatchObject({ state: 'indoors', windMs: null });
});
