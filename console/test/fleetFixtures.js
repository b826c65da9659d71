import { NOW } from './fakeApi';

export function buildOption(fields) {
  return {
    vehicle_id: 'van-2',
    vehicle_name: 'Van 2',
    conflict: null,
    delay_min: 0,
    approach_m: 1200,
    has_declined: false,
    ...fields,
  };
}

export function buildTripRide(fields) {
  return {
    id: 'ride-1',
    reference: 'KD6JNM',
    state: 'confirmed',
    rider_name: 'Camille Faure',
    rider_phone: '+33639981234',
    pickup_label: 'Chantemerle',
    dropoff_label: 'Briançon station',
    planned_pickup_at: '2027-01-14T10:00:00Z',
    passengers: 2,
    ski_count: 0,
    ...fields,
  };
}

/** Has the fields of both a trip to assign and a trip's detail. */
export function buildTrip(fields) {
  return {
    id: 'trip-1',
    vehicle_id: 'van-2',
    starts_at: '2027-01-14T10:00:00Z',
    ends_at: '2027-01-14T10:15:00Z',
    start_label: 'Chantemerle',
    end_label: 'Briançon station',
    service: 'private',
    passengers: 2,
    ski_count: 0,
    is_assigned: false,
    is_declined: false,
    rides: [buildTripRide()],
    suggestion: buildOption(),
    options: [buildOption()],
    route_line: [
      [6.5873, 44.9346],
      [6.633, 44.8892],
    ],
    ...fields,
  };
}

export function buildBoard(fields) {
  return {
    now: NOW,
    has_night_service: true,
    to_assign_count: 0,
    in_progress_count: 0,
    completed_today_count: 0,
    unanswered_thread_count: 0,
    trips_to_assign: [],
    timeline: { starts_at: NOW, ends_at: '2027-01-14T12:00:00Z' },
    vehicles: [
      {
        id: 'van-2',
        name: 'Van 2',
        driver_first_name: 'Inès',
        position: null,
        trips: [],
        off_duty_periods: [],
      },
    ],
    warnings: [],
    ...fields,
  };
}

export function buildVehicle(fields) {
  return {
    id: 'van-2',
    name: 'Van 2',
    description: 'Grey van',
    plate: 'GH-206-RT',
    seats: 8,
    ski_capacity: 8,
    driver_id: 'driver-1',
    driver_name: 'Inès Roche',
    is_active: true,
    base_lat: 44.9,
    base_lng: 6.6,
    service_hours: null,
    time_off: [],
    ...fields,
  };
}
