// Import yup from here. A message is a translation key, or `{ key, values }`.
import * as yup from 'yup';

const AMOUNT_PATTERN = /^-?\d+([.,]\d{1,2})?$/;

const createMessage = (name) => (values) => ({ key: `common:validation.${name}`, values });

yup.setLocale({
  mixed: {
    required: createMessage('required'),
    notNull: createMessage('required'),
    notType: createMessage('invalid'),
    oneOf: createMessage('required'),
  },
  string: {
    email: createMessage('email'),
    max: createMessage('maxLength'),
    matches: createMessage('invalid'),
  },
  number: {
    min: createMessage('min'),
    max: createMessage('max'),
    integer: createMessage('integer'),
  },
});

function parseCents(text) {
  const amount = String(text).replace(/\s/g, '');
  return AMOUNT_PATTERN.test(amount) ? Math.round(Number(amount.replace(',', '.')) * 100) : NaN;
}

/** Validates the euros typed in a `MoneyField`, and converts them to cents. */
export function createCentsSchema({ minCents = 0, maxCents }) {
  const rangeMessage = { key: 'common:validation.amountRange', values: { minCents, maxCents } };
  return yup
    .number()
    .transform((_, text) => parseCents(text))
    .typeError('common:validation.amount')
    .required()
    .min(minCents, rangeMessage)
    .max(maxCents, rangeMessage);
}

export const reasonSchema = yup.string().trim().required().max(300);

export const contactSchema = yup.object({
  name: yup.string().trim().required().max(80),
  email: yup.string().trim().required().email(),
  phone: yup.string().trim().required().max(40),
});

export { yup };
