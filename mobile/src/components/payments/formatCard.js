const BRAND_NAMES = { amex: 'American Express', cb: 'CB' };

export function formatCardBrand(brand) {
  return BRAND_NAMES[brand] ?? brand.charAt(0).toUpperCase() + brand.slice(1);
}

/** "Visa •••• 4242" */
export function formatCard({ brand, last4 }) {
  return `${formatCardBrand(brand)} ••••\u00a0${last4}`;
}
