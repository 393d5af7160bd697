import { Faults, type Fault } from '../kit/faults.ts';
import type { Mount } from '../kit/mount.ts';
import { answerFor, DAY_S, VARIABLES, type Point, type Question } from './answer.ts';

type Query = Record<string, string | undefined>;

const FIRST_DAY_S = Date.UTC(1940, 0) / 1000;
const ARCHIVE_DELAY_S = 5 * DAY_S;
const MAX_DAYS = 400;

class BadInput extends Error {}

function pointsOf({ latitude = '', longitude = '', elevation }: Query): Point[] {
  const [lats, lons] = [latitude, longitude].map((list) => list.split(',').map(parseFloat));
  const elevations = elevation?.split(',').map(Number);
  if (lats.length !== lons.length) {
    throw new BadInput(
      "Parameter 'latitude' and 'longitude' must have the same number of elements",
    );
  }
  return lats.map((lat, i) => {
    if (!(Math.abs(lat) <= 90)) throw new BadInput('Latitude must be in range of -90 to 90°');
    if (!(Math.abs(lons[i]) <= 180))
      throw new BadInput('Longitude must be in range of -180 to 180°');
    return { lat, lon: lons[i], elevation: elevations?.[i] };
  });
}

function questionOf(query: Query, knownUntilS: number): Question {
  const [fromS, toS] = [query.start_date, query.end_date].map(
    (date) => Date.parse(`${date}T00:00:00Z`) / 1000,
  );
  if (!(fromS >= FIRST_DAY_S && toS >= fromS && toS - fromS < MAX_DAYS * DAY_S)) {
    throw new BadInput("Parameter 'start_date' or 'end_date' is out of allowed range");
  }
  const variables = query.hourly?.split(',') ?? [];
  const unknown = variables.find((name) => !Object.hasOwn(VARIABLES, name));
  if (unknown !== undefined) throw new BadInput(`Invalid hourly variable ${unknown}`);
  return {
    variables,
    fromS,
    toS,
    knownUntilS,
    isInMetresPerSecond: query.wind_speed_unit === 'ms',
    isUnixTime: query.timeformat === 'unixtime',
  };
}

/**
 * A self-hosted Open-Meteo server whose only data is the generated landscape's. Tests steer it
 * under `/controls`; a fault whose answer is 200 is a body that breaks off.
 */
export const weatherRoutes: Mount = (app, { now }) => {
  const faults = new Faults();
  let callCount = 0;

  app.post<{ Body: Fault }>('/controls/fail', async ({ body }) => void faults.plan(body));
  app.post('/controls/mend', async () => void faults.clear());
  app.get('/controls/call-count', async () => callCount);

  for (const dataset of ['archive', 'forecast']) {
    app.get<{ Querystring: Query }>(`/v1/${dataset}`, ({ url, query }, reply) => {
      callCount++;
      const status = faults.forCall(url, true)?.answer;
      if (status === 200) return reply.type('application/json').send('{"latitude":42.4,"hour');
      if (status) return reply.code(Number(status)).send({ error: true, reason: 'Overloaded' });
      try {
        const todayS = Math.floor(now() / 1000 / DAY_S) * DAY_S;
        const knownUntilS = dataset === 'archive' ? todayS - ARCHIVE_DELAY_S : Infinity;
        const question = questionOf(query, knownUntilS);
        const answers = pointsOf(query).map((point, i) => ({
          ...answerFor(point, question),
          ...(i > 0 && { location_id: i }),
        }));
        return reply.send(answers.length > 1 ? answers : answers[0]);
      } catch (error) {
        if (!(error instanceof BadInput)) throw error;
        return reply.code(400).send({ error: true, reason: error.message });
      }
    });
  }
};
