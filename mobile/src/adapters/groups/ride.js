import { backgroundLocation } from '../backgroundLocation';
import { sharing } from '../sharing';

export function createRideAdapters() {
  return { backgroundLocation, sharing };
}
