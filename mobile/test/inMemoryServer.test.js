import { ROUTES, createInMemoryServer } from './inMemoryServer';
import { findOperation, takeContractViolations } from './openApiContract';

test('every route exists in openapi.json', () => {
  expect(Object.keys(ROUTES).filter((route) => !findOperation(route))).toEqual([]);
});

test('a response that contradicts openapi.json is reported', async () => {
  const server = createInMemoryServer({ profile: { id: 1 } });

  await server.adapter.transport({ method: 'get', url: '/me' });

  expect(takeContractViolations()).toEqual([expect.stringContaining('GET /me response')]);
});
