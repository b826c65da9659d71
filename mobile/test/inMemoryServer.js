// Stores state and returns fixtures. It holds no business rule, and all its traffic is validated.
import { AxiosError } from 'axios';
import { Refusal } from './Refusal';
import { checkRequest, checkResponse, reportViolation } from './openApiContract';
import * as accounts from './routes/accounts';
import * as area from './routes/area';
import * as driver from './routes/driver';
import * as family from './routes/family';
import * as memberships from './routes/memberships';
import * as messages from './routes/messages';
import * as rides from './routes/rides';
import * as wallet from './routes/wallet';

const DOMAINS = [accounts, area, driver, family, memberships, messages, rides, wallet];

/** Each route is `({ state, body, params, query, headers }) => responseBody`. */
export const ROUTES = Object.assign({}, ...DOMAINS.map((domain) => domain.routes));

function matchRoute(routes, method, path) {
  for (const route of Object.keys(routes)) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = `${method} ${path}`.match(pattern);
    if (match) return { route, params: { ...match.groups } };
  }
  reportViolation(`The in-memory server has no route for ${method} ${path}`);
  throw new Refusal(404, 'not_found', 'We could not find this.');
}

const copyAsJson = (value) => (value === undefined ? '' : JSON.parse(JSON.stringify(value)));

export function createInMemoryServer(stateOverrides) {
  const routes = { ...ROUTES };
  const sockets = new Set();
  const requests = [];
  const state = Object.assign({}, ...DOMAINS.map((domain) => domain.createState()), stateOverrides);

  async function handleRequest(config) {
    const { route, params } = matchRoute(routes, config.method.toUpperCase(), config.url);
    const body = config.data ? JSON.parse(config.data) : undefined;
    const request = { route, body, params, query: config.params ?? {}, headers: config.headers };
    requests.push(request);
    checkRequest(route, body);
    const data = copyAsJson(await routes[route]({ ...request, state }));
    checkResponse(route, data);
    return data;
  }

  async function transport(config) {
    try {
      return { status: 200, data: await handleRequest(config), config };
    } catch (error) {
      if (error instanceof AxiosError) throw error;
      if (!(error instanceof Refusal)) reportViolation(error.stack);
      const response = { status: error.status, data: error.body };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  }

  function openSocket() {
    const socket = { send: () => {}, close: () => sockets.delete(socket) };
    sockets.add(socket);
    return socket;
  }

  /** Replaces `route` for one request. `handler` also receives the usual handler. */
  function overrideOnce(route, handler) {
    const usualHandler = routes[route];
    routes[route] = (request) => {
      routes[route] = usualHandler;
      return handler(request, usualHandler);
    };
  }

  return {
    state,
    routes,
    adapter: { baseUrl: 'http://server.test', transport, openSocket },
    getRequests: (route) => requests.filter((request) => request.route === route),
    overrideOnce,
    refuseOnce: (route, ...refusalArguments) =>
      overrideOnce(route, () => Promise.reject(new Refusal(...refusalArguments))),
    /** Applies the next request to `route`, then loses its response. */
    timeOutOnce: (route) =>
      overrideOnce(route, async (request, usualHandler) => {
        await usualHandler(request);
        throw new AxiosError('timeout', AxiosError.ECONNABORTED);
      }),
    publishEvent: (event) =>
      sockets.forEach((socket) => socket.onmessage({ data: JSON.stringify(event) })),
    dropSockets: () =>
      [...sockets].forEach((socket) => {
        sockets.delete(socket);
        socket.onclose();
      }),
  };
}
