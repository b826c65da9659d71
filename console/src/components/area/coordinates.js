import { yup } from '../../utils/validation';

// About 10 cm.
const COORDINATE_DECIMALS = 6;

/** Returns NaN unless `text` is a number, with a decimal point or comma. */
function parseDecimal(text) {
  const trimmedText = String(text).trim();
  return trimmedText === '' ? NaN : Number(trimmedText.replace(',', '.'));
}

export function createDecimalSchema(min, max) {
  return yup
    .number()
    .transform((_, text) => parseDecimal(text))
    .required()
    .min(min)
    .max(max);
}

export const pointSchema = yup.object({
  lat: createDecimalSchema(-90, 90),
  lng: createDecimalSchema(-180, 180),
});

/** Returns the texts of `CoordinateFields`, which are empty if `point` has no position. */
export function toCoordinateInputs({ lat, lng }) {
  const toInput = (value) =>
    value === undefined ? '' : String(Number(value.toFixed(COORDINATE_DECIMALS)));
  return { lat: toInput(lat), lng: toInput(lng) };
}
