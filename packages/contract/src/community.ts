import { z } from 'zod';
import { ride } from './rides.ts';
import { defineRoutes, idParams, pageQuery, riderText } from './route.ts';

export const MAX_COMMENT_LENGTH = 500;

export const rider = z.object({
  id: z.uuid(),
  displayName: z.string(),
  /** A generated rider of local mode or the demo. */
  isSample: z.boolean(),
  isFollowed: z.boolean(),
});
export type Rider = z.infer<typeof rider>;

export const reactions = z.object({
  smileCount: z.number(),
  hasSmiled: z.boolean(),
  commentCount: z.number(),
});
export type Reactions = z.infer<typeof reactions>;

export const feedRide = ride.extend({
  ...reactions.shape,
  riderName: z.string(),
  isSample: z.boolean(),
});
export type FeedRide = z.infer<typeof feedRide>;

export const comment = z.object({
  id: z.uuid(),
  rideId: z.uuid(),
  userId: z.uuid(),
  riderName: z.string(),
  body: z.string(),
  createdAt: z.iso.datetime(),
});
export type Comment = z.infer<typeof comment>;

export const commentDraft = z.object({
  /** Chosen by the app, so that sending a comment again posts it once. */
  id: z.uuid().optional(),
  body: riderText(MAX_COMMENT_LENGTH),
});

const byId = { access: 'rider', params: idParams } as const;

export const communityRoutes = defineRoutes({
  searchRiders: {
    method: 'GET',
    path: '/riders',
    summary: 'Riders with a name or word of a name that begins so; with no text, sample riders',
    access: 'rider',
    query: z.object({ q: z.string().max(120).default('') }),
    reply: z.object({ riders: z.array(rider) }),
  },
  listConnections: {
    method: 'GET',
    path: '/me/connections',
    summary: 'Whom the rider follows, is followed by, and has blocked',
    access: 'rider',
    reply: z.object({
      following: z.array(rider),
      followers: z.array(rider),
      blocked: z.array(rider),
    }),
  },
  follow: { ...byId, method: 'PUT', path: '/riders/:id/follow', summary: 'Follow' },
  unfollow: { ...byId, method: 'DELETE', path: '/riders/:id/follow', summary: 'Unfollow' },
  removeFollower: {
    ...byId,
    method: 'DELETE',
    path: '/me/followers/:id',
    summary: 'Remove a follower, who may follow again',
  },
  block: {
    ...byId,
    method: 'PUT',
    path: '/riders/:id/block',
    summary: 'End following both ways, and keep this rider from finding or following you',
  },
  unblock: { ...byId, method: 'DELETE', path: '/riders/:id/block', summary: 'Unblock' },
  getFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'Shared rides of followed riders, newest first',
    access: 'rider',
    query: pageQuery,
    reply: z.object({ rides: z.array(feedRide), nextCursor: z.string().nullable() }),
  },
  smile: {
    ...byId,
    method: 'POST',
    path: '/rides/:id/smile',
    summary: 'Smile at a ride; a second time changes nothing',
    reply: reactions,
  },
  unsmile: {
    ...byId,
    method: 'DELETE',
    path: '/rides/:id/smile',
    summary: 'Take a smile back',
    reply: reactions,
  },
  listComments: {
    ...byId,
    method: 'GET',
    path: '/rides/:id/comments',
    summary: "A ride's smiles and its latest 500 comments, oldest first",
    reply: reactions.extend({ comments: z.array(comment) }),
  },
  addComment: {
    ...byId,
    method: 'POST',
    path: '/rides/:id/comments',
    summary: 'Comment on a ride',
    body: commentDraft,
    reply: comment,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete your own comment',
    access: 'rider',
    params: idParams,
  },
});
