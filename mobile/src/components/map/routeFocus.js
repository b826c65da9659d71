import { getBounds, toPoint } from '../../utils/geometry';

// About 500 m. The camera follows the vehicle in steps, not at every position.
const GRID_DEGREES = 0.005;

/** Returns the `focus` of `AreaMap` that shows `points`, `routeLine` and `vehicle`, if any. */
export function createRouteFocus({ points, routeLine, vehicle }) {
  const routePoints = [...points, ...routeLine.map(toPoint)];
  const snapToGrid = (round) => ({
    lat: round(vehicle.lat / GRID_DEGREES) * GRID_DEGREES,
    lng: round(vehicle.lng / GRID_DEGREES) * GRID_DEGREES,
  });
  const vehicleCell = vehicle ? [snapToGrid(Math.floor), snapToGrid(Math.ceil)] : [];
  const [west, south, east, north] = getBounds([...routePoints, ...vehicleCell]);
  return { points: [toPoint([west, south]), toPoint([east, north])] };
}
