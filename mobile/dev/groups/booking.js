export function createBookingFakes() {
  return {};
}

export function BookingDebugSection() {
  return null;
}
