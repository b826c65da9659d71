import { createExpoPush } from '../expoPush';

export function createFamilyAdapters() {
  return { push: createExpoPush() };
}
