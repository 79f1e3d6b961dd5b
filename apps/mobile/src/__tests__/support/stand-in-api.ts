import { RECORD_KINDS } from '@turboprop/domain';
import { AxiosError } from 'axios';
import { http } from '../../services/api-client.ts';
import { mockDevice } from './device.ts';

export const PILOT = { id: '7d1c2f0e-5b0a-4c39-9d6e-2a8f3b4c5d6e', email: 'pilot@example.com' };
export const SESSION = { token: 'session-token', user: PILOT };

/**
 * A small backend behind the app's axios instance. `on('POST /plans/:id/weather', handler)` adds or
 * replaces a route; a handler takes `{ body, params }` and returns `[status, body]`.
 */
export function standInApi() {
  const routes = [];
  const calls = [];
  const stored = {};
  let revision = 0;

  function on(route, handler) {
    routes.unshift({
      pattern: new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
      handler,
    });
  }

  on('GET /auth/options', () => [200, { links: 'mail', apple: null }]);
  on('POST /auth/magic-link', () => [202, {}]);
  on('POST /auth/verify', () => [200, SESSION]);
  on('POST /auth/sign-out', () => [204, '']);
  on('GET /account', () => [200, PILOT]);
  on('DELETE /account', () => [204, '']);
  on('GET /revisions', () => [200, { revisions: {} }]);
  for (const [kind, { path }] of Object.entries(RECORD_KINDS)) {
    stored[kind] = new Map();
    on(`GET ${path}`, () => [200, { records: [], remaining: 0 }]);
    on(`PUT ${path}`, ({ body }) => {
      body.changes.forEach(({ id, data }) => stored[kind].set(id, data));
      return [
        200,
        { outcomes: body.changes.map(({ id }) => ({ status: 'saved', id, revision: ++revision })) },
      ];
    });
  }

  http.defaults.adapter = async (config) => {
    if (!mockDevice.online) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const call = `${config.method.toUpperCase()} ${config.url.split('?')[0]}`;
    const body = config.data && JSON.parse(config.data);
    calls.push({ call, body, authorization: config.headers.Authorization });
    const route = routes.find(({ pattern }) => pattern.test(call));
    const [status, data] = route
      ? await route.handler({ body, params: route.pattern.exec(call).groups })
      : [404, { error: { message: 'not found' } }];
    const response = { status, data, headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };

  return { on, calls, stored };
}
