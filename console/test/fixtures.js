export function buildCustomer(overrides) {
  return {
    id: 'customer-1',
    role: 'rider',
    name: 'Camille Faure',
    phone: '+33639981234',
    email: 'camille@example.com',
    language: 'fr',
    credit_cents: 5000,
    created_at: '2027-01-02T09:00:00Z',
    deleted_at: null,
    parent: null,
    children: [],
    membership: null,
    saved_card: null,
    completed_ride_count: 3,
    no_show_count: 0,
    ...overrides,
  };
}

export function buildRideRow(overrides) {
  return {
    id: 'ride-1',
    reference: 'K7M2QX',
    state: 'confirmed',
    service: 'private',
    scheduled_at: '2027-01-14T11:00:00Z',
    pickup_label: 'Chantemerle',
    dropoff_label: 'Briançon station',
    passengers: 2,
    shared: false,
    amount_cents: 1914,
    rider_name: 'Camille Faure',
    rider_phone: '+33639981234',
    vehicle_name: null,
    ...overrides,
  };
}

export function buildPrice(totalCents) {
  return {
    base_cents: totalCents,
    member_discount_cents: 0,
    shared_discount_cents: 0,
    total_cents: totalCents,
    private_total_cents: totalCents,
  };
}

export function buildRideDetail(overrides) {
  return {
    ...buildRideRow(),
    trip_id: 'trip-1',
    pickup: { label: 'Chantemerle', commune: 'Saint-Chaffrey' },
    dropoff: { label: 'Briançon station', commune: 'Briançon' },
    planned_pickup_at: '2027-01-14T11:00:00Z',
    planned_dropoff_at: '2027-01-14T11:15:00Z',
    ended_at: null,
    distance_m: 7300,
    duration_s: 900,
    sharing_status: 'private',
    price: buildPrice(1914),
    fee_cents: 0,
    route_line: [
      [6.5873, 44.9346],
      [6.633, 44.8892],
    ],
    rider: buildCustomer(),
    events: [],
    payments: [],
    partner_rides: [],
    ...overrides,
  };
}
