export interface RiderViewer {
  kind: 'rider';
  userId: string;
  sessionId: string;
  isPro: boolean;
}

/** Someone who opened a share link. `userId` is the rider whose dashboard it shows. */
export interface LinkViewer {
  kind: 'link';
  userId: string;
  includesAllRoutes: boolean;
}

export type Viewer = RiderViewer | LinkViewer;
