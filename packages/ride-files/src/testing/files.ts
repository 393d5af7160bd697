import { emptySummary, mapChannels, type RideStream, type RideSummary } from '@terrain/analytics';
import { zipSync } from 'fflate';
import type { Recording } from '../recording.ts';

/** A ride due north at 8 m/s and 200 W, with every channel. */
export function steadyRide(
  startAt: string | Date,
  seconds = 60,
  summary: Partial<RideSummary> = {},
): Recording {
  const t = Float64Array.from({ length: seconds + 1 }, (_, second) => second);
  const each = (valueAt: (second: number) => number) => t.map(valueAt);
  const stream: RideStream = {
    t,
    ...mapChannels(() => null),
    lat: each((second) => 46 + second * 0.000072),
    lon: each(() => 7.5),
    altM: each((second) => 500 + Math.floor(second / 10)),
    distanceM: each((second) => second * 8),
    speedMs: each(() => 8),
    powerW: each(() => 200),
    hr: each((second) => 130 + (second % 20)),
    cadence: each(() => 90),
    tempC: each(() => -3),
  };
  return { stream, summary: { ...emptySummary(new Date(startAt)), ...summary } };
}

function pointsOf(
  { summary, stream }: Recording,
  write: (time: string, sample: Record<string, number | undefined>) => string,
): string {
  const points = Array.from(stream.t, (t, i) =>
    write(
      new Date(+summary.startAt + t * 1000).toISOString().replace('.000', ''),
      mapChannels((channel) => stream[channel]?.[i]),
    ),
  );
  return points.join('\n');
}

const element = (name: string, value: number | undefined): string =>
  value === undefined ? '' : `<${name}>${value}</${name}>`;

export const gpxTrack = (ride: Recording, type = 'cycling'): string => `<trk>
  <name>${ride.summary.name ?? 'Morning Ride'}</name>
  <type>${type}</type>
  <trkseg>${pointsOf(
    ride,
    (time, at) => `
   <trkpt lat="${at.lat?.toFixed(7)}" lon="${at.lon?.toFixed(7)}">
    ${element('ele', at.altM)}
    <time>${time}</time>
    <extensions>
     ${element('power', at.powerW)}
     <gpxtpx:TrackPointExtension>
      ${element('gpxtpx:atemp', at.tempC)}
      ${element('gpxtpx:hr', at.hr)}
      ${element('gpxtpx:cad', at.cadence)}
     </gpxtpx:TrackPointExtension>
    </extensions>
   </trkpt>`,
  )}</trkseg>
 </trk>`;

export const gpxOf = (...tracks: string[]): string => `<?xml version="1.0" encoding="UTF-8"?>
<gpx creator="Test" version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
 ${tracks.join('\n')}
</gpx>
`;

export const tcxOf = (
  ride: Recording,
  sport = 'Biking',
): string => `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
 <Activities><Activity Sport="${sport}">
  <Id>${ride.summary.startAt.toISOString()}</Id>
  <Lap StartTime="${ride.summary.startAt.toISOString()}">
   ${element('TotalTimeSeconds', ride.stream.t.at(-1))}
   ${element('DistanceMeters', ride.stream.distanceM?.at(-1))}
   <Track>${pointsOf(
     ride,
     (time, at) => `
    <Trackpoint>
     <Time>${time}</Time>
     <Position>${element('LatitudeDegrees', at.lat)}${element('LongitudeDegrees', at.lon)}</Position>
     ${element('AltitudeMeters', at.altM)}
     ${element('DistanceMeters', at.distanceM)}
     <HeartRateBpm>${element('Value', at.hr)}</HeartRateBpm>
     ${element('Cadence', at.cadence)}
     <Extensions><ns3:TPX>${element('ns3:Speed', at.speedMs)}${element('ns3:Watts', at.powerW)}</ns3:TPX></Extensions>
    </Trackpoint>`,
   )}</Track>
  </Lap>
  <Creator><Name>Edge 705</Name></Creator>
 </Activity></Activities>
</TrainingCenterDatabase>
`;

/** The first 21 columns of a Strava export's activities.csv. */
export const STRAVA_HEADINGS =
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Max Heart Rate,Relative Effort,Commute,Activity Private Note,Activity Gear,Filename,Athlete Weight,Bike Weight,Elapsed Time,Moving Time,Distance,Max Speed,Average Speed,Elevation Gain';

interface Row {
  path: string;
  name: string;
  type: string;
  date?: string;
  bike?: string;
  distanceM?: string;
  climbM?: string;
}

export const stravaRow = ({
  path,
  name,
  type,
  date = 'Jun 8, 2026, 7:00:00 AM',
  bike = '',
  distanceM = '',
  climbM = '',
}: Row): string =>
  `1,"${date}","${name}",${type},"Two\nlines",60,"0,48",,,false,,${bike},${path},,,60,60,${distanceM},,,${climbM}`;

export function zipOf(files: Record<string, Uint8Array | string>): Buffer<ArrayBuffer> {
  const entries = Object.entries(files).map(([path, content]) => [path, Buffer.from(content)]);
  return Buffer.from(zipSync(Object.fromEntries(entries) as Record<string, Buffer>));
}
