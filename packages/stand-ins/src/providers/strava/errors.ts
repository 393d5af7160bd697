import { STATUS_CODES } from 'node:http';
import { Refused } from '../../kit/refused.ts';

type Cause = [resource: string, field: string, code: string];

const MESSAGES: Record<number, string> = {
  401: 'Authorization Error',
  404: 'Record Not Found',
  429: 'Rate Limit Exceeded',
};

const USUAL_CAUSES: Record<number, Cause> = {
  401: ['Athlete', 'access_token', 'invalid'],
  403: ['Application', 'Status', 'Inactive'],
  404: ['Activity', 'id', 'not found'],
  429: ['Application', 'rate limit', 'exceeded'],
};

export function errorBody(status: number, cause: Cause | undefined = USUAL_CAUSES[status]): object {
  const errors = cause ? [{ resource: cause[0], field: cause[1], code: cause[2] }] : [];
  return { message: MESSAGES[status] ?? STATUS_CODES[status], errors };
}

export const refused = (status: number, ...cause: Cause): Refused =>
  new Refused(status, errorBody(status, cause));
