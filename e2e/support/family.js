/** Adds a child to `parent`. `fields` are those of `POST /family/children`. */
export function addChild(parent, fields = {}) {
  return parent.post('/family/children', { name: 'Léa', birth_year: 2012, ...fields });
}

/** Adds a child without credit, pairs a phone, and returns the signed-in child. */
export async function createChild(server, parent, fields) {
  const { id } = await addChild(parent, fields);
  const { code } = await parent.post(`/family/children/${id}/pairing-code`);
  const { token } = await server.post('/auth/pair', { code });
  return server.loadUser(token);
}
