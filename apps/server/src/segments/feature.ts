import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import { listSegments, readSegmentDetail, starSegment } from './catalogue.ts';
import { createSegment, deleteSegment } from './drawing.ts';
import { listRideEfforts } from './efforts.ts';
import { finishMatchingJob, updateEffortsJob } from './jobs.ts';
import { startMatcher } from './matcher.ts';
import { matchHistory, matchUnmatchedRides } from './matching.ts';
import { placeProviderEfforts, removeUnriddenSegments } from './placing.ts';

export function segmentsFeature(services: Services): Feature {
  const { db } = services;
  const matcher = startMatcher(db);
  return {
    handlers: {
      listSegments: ({ viewer, query }) => listSegments(db, viewer.userId, query),
      getSegment: ({ viewer, params }) => readSegmentDetail(services, viewer.userId, params.id),
      createSegment: ({ viewer, body }) => createSegment(services, matcher, viewer, body),
      deleteSegment: ({ viewer, params }) => deleteSegment(db, viewer.userId, params.id),
      starSegment: ({ viewer, params, body }) =>
        starSegment(db, viewer.userId, params.id, body.starred),
      listRideEfforts: async ({ viewer, params }) => ({
        efforts: await listRideEfforts(services, viewer, params.id),
      }),
    },
    jobs(work) {
      work(updateEffortsJob, async ({ userId }) => {
        await removeUnriddenSegments(db, userId);
        await placeProviderEfforts(db, userId);
        await matchUnmatchedRides(db, matcher, userId);
      });
      work(finishMatchingJob, ({ userId, segmentId }) =>
        matchHistory(db, matcher, userId, segmentId),
      );
    },
    stop: () => matcher.close(),
  };
}
