import { AxiosError } from 'axios';
import { apiClient } from '../src/services/apiClient';

// A Thursday, 10:00 in the valley.
export const NOW = '2027-01-14T09:00:00Z';
export const OPERATOR = { id: 'operator-1', role: 'operator', name: 'Hélène Roux' };

const NO_ROADS = { type: 'MultiLineString', coordinates: [] };
const AREA = {
  bounds: [6.3, 44.7, 6.9, 45.2],
  outline: { type: 'MultiPolygon', coordinates: [] },
  roads: { major: NO_ROADS, minor: NO_ROADS },
  meeting_points: [],
  destinations: [],
  communes: [{ name: 'Puy-Saint-Pierre', lat: 44.893, lng: 6.618 }],
  credits: ['© OpenStreetMap contributors'],
};

const DEFAULT_ROUTES = {
  'GET /me': OPERATOR,
  'GET /operator/clock': { now: NOW },
  'GET /operator/support/summary': { unanswered_count: 0 },
  'GET /area': AREA,
};

/** Returns a route handler that answers with a refusal. */
export function createRefusal(code, message, { status = 409, details = {} } = {}) {
  return () => {
    const response = { status, headers: {}, data: { code, message, details } };
    throw new AxiosError(code, 'ERR_BAD_REQUEST', undefined, undefined, response);
  };
}

/** A route handler for a request that gets no response. */
export function failNetwork() {
  throw new AxiosError('Network Error', 'ERR_NETWORK');
}

/**
 * Answers requests from `routes`, which maps "GET /path" to a body or to a function of the request.
 * Returns the list that receives each `{ route, params, body, headers }`.
 */
export function installFakeApi(routes = {}) {
  const requests = [];
  apiClient.defaults.adapter = async ({ method, url, params = {}, data, headers }) => {
    const route = `${method.toUpperCase()} ${url}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { route, params, body, headers };
    requests.push(request);
    const allRoutes = { ...DEFAULT_ROUTES, ...routes };
    const handler =
      route in allRoutes
        ? allRoutes[route]
        : createRefusal('not_found', `No fake for ${route}`, { status: 404 });
    return { status: 200, data: typeof handler === 'function' ? await handler(request) : handler };
  };
  return requests;
}

export function createPage(items, nextCursor = null) {
  return { items, next_cursor: nextCursor };
}
