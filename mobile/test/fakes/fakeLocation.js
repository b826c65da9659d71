/** Permission is denied unless `point` is given. */
export function createFakeLocation(point = null) {
  return {
    hasPermission: async () => point !== null,
    requestPermission: jest.fn(async () => point !== null),
    getCurrentPoint: async () => point,
  };
}
