import { i18n } from '../../i18n';

/** "3 passengers, 3 skis". A count that is absent or zero is left out. */
export function describeLoad({ passengers, skiCount, bagCount, childSeatCount }) {
  return [
    ['common.passengers', passengers],
    ['common.skis', skiCount],
    ['common.bags', bagCount],
    ['common.childSeats', childSeatCount],
  ]
    .filter(([, count]) => count > 0)
    .map(([key, count]) => i18n.t(key, { count }))
    .join(', ');
}
