/** Ignores case, accents, spaces and punctuation. */
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}

export function filterMeetingPoints(meetingPoints, { q, commune, status }) {
  return meetingPoints.filter(
    (point) =>
      normalizeText(point.name).includes(normalizeText(q)) &&
      (!commune || point.commune === commune) &&
      (!status || point.active === (status === 'active')),
  );
}
