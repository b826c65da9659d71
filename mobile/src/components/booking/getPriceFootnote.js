import { i18n } from '../../i18n';
import { formatPrice, formatTime } from '../../i18n/format';

/** States the private price of a quote `option` that has the shared discount, or returns null. */
export function getPriceFootnote({ price, fallback_at: fallbackAt }) {
  if (price.shared_discount_cents === 0) return null;
  const privatePrice = formatPrice(price.private_total_cents);
  if (fallbackAt) {
    return i18n.t('booking.price.fallback', { price: privatePrice, time: formatTime(fallbackAt) });
  }
  const sharedPrice = formatPrice(price.total_cents);
  return i18n.t('booking.price.bothPrices', { sharedPrice, privatePrice });
}
