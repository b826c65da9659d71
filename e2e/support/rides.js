import { NEW_CARD_PAYER } from './money.js';

export const CHANTEMERLE = { lat: 44.9346, lng: 6.5873 };
export const BRIANCON_STATION = { lat: 44.8892, lng: 6.633 };
export const LE_MONETIER = { lat: 44.9763, lng: 6.5073 };
export const MONTGENEVRE = { lat: 44.9317, lng: 6.7257 };

// 12:00 in the valley, two hours after the server's start time.
export const PICKUP_TIME = '2027-01-14T11:00:00Z';
export const DECLINED_CARD_PAYER = { method: 'new_card', card_token: 'fake_visa_0002_1230' };

/**
 * Books at the quoted price and returns the ride's detail. A vehicle must exist. `fields` override
 * the request: by default Chantemerle to Briançon station for 19.14 €, by card (a child: credit).
 */
export async function bookRide(user, fields = {}) {
  const request = {
    pickup: CHANTEMERLE,
    dropoff: BRIANCON_STATION,
    scheduled_at: PICKUP_TIME,
    service: 'private',
    payer: user.role === 'child' ? { method: 'credit' } : NEW_CARD_PAYER,
    accepts_fallback: true,
    ...fields,
  };
  const { options } = await user.post('/quotes', request);
  const { price } = options.find(({ service }) => service === request.service);
  return user.post('/rides', { ...request, expected_total_cents: price.private_total_cents });
}

/** Gives `service` the same base price for every distance, and opens it. */
export function setFlatPrice(operator, service, priceCents) {
  const tariff = { base_price_cents: priceCents, per_km_cents: 0, start_date: null };
  return operator.put(`/operator/service-types/${service}`, tariff);
}
