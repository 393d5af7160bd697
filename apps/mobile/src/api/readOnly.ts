import { routes } from '@terrain/contract';
import { promptSignIn } from '../stores/prompts';
import type { Api } from './api';
import { ApiError } from './errors';

function refuse(): Promise<never> {
  promptSignIn();
  return Promise.reject(new ApiError('demo-read-only'));
}

/** The demo's guard: no write reaches `api`, and each one prompts sign-in. */
export const readOnly = (api: Pick<Api, 'call'>): Api => ({
  call: (name, input, signal) =>
    routes[name].method === 'GET' ? api.call(name, input, signal) : refuse(),
  upload: refuse,
});
