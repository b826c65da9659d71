import { foregroundLocation } from '../../../src/adapters/foregroundLocation';
import { DateTimePicker } from '../DateTimePicker';
import { maplibreMap } from '../maplibreMap';

export function createBookingPreviewAdapters() {
  return { map: maplibreMap, location: foregroundLocation, DateTimePicker };
}
