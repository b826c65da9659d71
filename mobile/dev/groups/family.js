import { createFakePush } from '../fakePush';

export { PushSection as FamilyDebugSection } from '../debug-panel/PushSection';

export function createFamilyFakes() {
  return { push: createFakePush() };
}
