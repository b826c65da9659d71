export function createBookingAdapters() {
  return {};
}

export function createBookingState() {
  return {};
}

export const bookingRoutes = {};
