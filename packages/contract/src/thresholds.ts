import { z } from 'zod';
import { calendarDate, defineRoutes, idParams } from './route.ts';

/** The settings that have a history, with the values each accepts. */
export const thresholdValues = {
  ftpW: z.int().min(30).max(700),
  maxHr: z.int().min(100).max(240),
  massKg: z.number().min(20).max(300),
};

export const thresholdKind = z.enum(['ftpW', 'maxHr', 'massKg']);
export type ThresholdKind = z.infer<typeof thresholdKind>;

export const datedValue = z.object({ value: z.number(), from: calendarDate });
export type DatedValue = z.infer<typeof datedValue>;

export const threshold = datedValue.extend({ id: z.uuid(), kind: thresholdKind });
export type Threshold = z.infer<typeof threshold>;

export const ftpSuggestion = datedValue.extend({
  basis: z.enum(['rideFile', 'best20Minutes']),
  rideId: z.uuid(),
});
export type FtpSuggestion = z.infer<typeof ftpSuggestion>;

export const thresholdRoutes = defineRoutes({
  listThresholds: {
    method: 'GET',
    path: '/me/thresholds',
    summary: 'Dated FTP, maximum heart rate and mass, newest first, and FTPs found in rides',
    access: 'rider',
    reply: z.object({ thresholds: z.array(threshold), ftpSuggestions: z.array(ftpSuggestion) }),
  },
  addThreshold: {
    method: 'POST',
    path: '/me/thresholds',
    summary: 'Add an entry, replacing one of the same kind and date',
    access: 'rider',
    body: threshold.omit({ id: true }),
    reply: threshold,
  },
  correctThreshold: {
    method: 'PUT',
    path: '/me/thresholds/:id',
    summary: "Correct an entry's value or date",
    access: 'rider',
    params: idParams,
    body: datedValue,
    reply: threshold,
  },
  deleteThreshold: {
    method: 'DELETE',
    path: '/me/thresholds/:id',
    summary: 'Delete an entry',
    access: 'rider',
    params: idParams,
  },
});
