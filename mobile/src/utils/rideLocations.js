// Conversions to the API's `RideLocation` shape, which the booking draft holds.

function convertMeetingPoint({ id, name, commune, lat, lng }) {
  return { label: name, commune, lat, lng, meeting_point_id: id };
}

/** Converts a search result or a destination. A destination has no commune. */
export function convertNamedLocation({ id, kind, name, commune, lat, lng }) {
  const meetingPointId = kind === 'meeting_point' ? id : null;
  return { label: name, commune: commune ?? name, lat, lng, meeting_point_id: meetingPointId };
}

/** Returns why `surroundings` cannot be served (outsideArea or noRoad), or null. */
export function findServiceProblem(surroundings) {
  if (!surroundings.is_inside) return 'outsideArea';
  return surroundings.has_road_access ? null : 'noRoad';
}

/** Returns the meeting points around `point`, nearest first, or else `point` itself. */
export function listCandidates(point, surroundings) {
  if (findServiceProblem(surroundings)) return [];
  if (surroundings.meetingPoints.length > 0) {
    return surroundings.meetingPoints.map((meetingPoint) => ({
      ...convertMeetingPoint(meetingPoint),
      distanceM: meetingPoint.distance_m,
    }));
  }
  const { lat, lng, label = surroundings.label, commune = surroundings.commune } = point;
  return [{ label, commune, lat, lng, meeting_point_id: null }];
}
