export { DriveSection as RideDebugSection } from '../debug-panel/DriveSection';

export function createRideFakes() {
  return {};
}
