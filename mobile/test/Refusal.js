/** Thrown by a route of the in-memory server to answer `{ code, message, details }`. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, body: { code, message, details } });
  }
}
