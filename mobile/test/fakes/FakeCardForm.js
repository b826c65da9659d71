import { Button } from '../../src/components';
import { NEW_CARD } from '../fixtures/money';

export function FakeCardForm({ onSubmit }) {
  return <Button label="Use test card" onPress={() => onSubmit(NEW_CARD)} />;
}
