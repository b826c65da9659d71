import { ListRow, Notice } from '../src/components';

export const DECLINED_CARD_TOKEN = 'fake_visa_0002_1230';

// The server's fake gateway reads the brand, the last digits and the expiry from the token.
const TEST_CARDS = [
  { token: 'fake_visa_4242_1230', brand: 'visa', last4: '4242', title: 'Test Visa' },
  {
    token: 'fake_mastercard_4444_0629',
    brand: 'mastercard',
    last4: '4444',
    title: 'Test Mastercard',
  },
  { token: DECLINED_CARD_TOKEN, brand: 'visa', last4: '0002', title: 'Declined test card' },
];

/** Stands in for a payment provider's card form. */
export function FakeCardForm({ onSubmit }) {
  return (
    <>
      <Notice message="This development build takes test cards only. No money moves." />
      {TEST_CARDS.map(({ title, ...card }) => (
        <ListRow
          key={card.token}
          icon="credit-card"
          title={title}
          subtitle={`•••• ${card.last4}`}
          onPress={() => onSubmit(card)}
        />
      ))}
    </>
  );
}
