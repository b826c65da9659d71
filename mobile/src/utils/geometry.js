/** A point is `{lat, lng}`, a position is `[lng, lat]`, bounds are `[west, south, east, north]`. */

const METRES_PER_DEGREE = 111_195;
const CIRCLE_VERTEX_COUNT = 64;
const TILE_SIZE_PX = 512;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const toPosition = ({ lat, lng }) => [lng, lat];

export const toPoint = ([lng, lat]) => ({ lat, lng });

export const isSamePoint = (first, second) => first.lat === second.lat && first.lng === second.lng;

/** Returns the smallest bounds that contain every item of `points`. */
export function getBounds(points) {
  const lngs = points.map((point) => point.lng);
  const lats = points.map((point) => point.lat);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

/** Returns a closed ring of positions at `radiusM` metres from `center`. */
export function createCircleRing(center, radiusM) {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(toRadians(center.lat));
  return Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_item, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_VERTEX_COUNT)) / CIRCLE_VERTEX_COUNT;
    return [center.lng + lngRadius * Math.cos(angle), center.lat + latRadius * Math.sin(angle)];
  });
}

/** Returns the Web Mercator pixel coordinates of `point` at `zoom`. */
export function projectPoint({ lat, lng }, zoom) {
  const worldSize = TILE_SIZE_PX * 2 ** zoom;
  return {
    x: worldSize * (lng / 360 + 0.5),
    y: worldSize * (0.5 - Math.atanh(Math.sin(toRadians(lat))) / (2 * Math.PI)),
  };
}
