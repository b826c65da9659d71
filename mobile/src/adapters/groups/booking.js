import { DateTimePicker } from '../dateTimePicker';
import { foregroundLocation } from '../foregroundLocation';
import { createMapboxMap } from '../mapboxMap';

export function createBookingAdapters() {
  return {
    map: createMapboxMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    location: foregroundLocation,
    DateTimePicker,
  };
}
