import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRideQuote } from '../../../../hooks/booking';
import { useDraft } from '../../../../hooks/bookingDraft';
import { useIsOnline } from '../../../../hooks/connectivity';

/** Returns the option of `service` if available, else the cheapest available one, else null. */
function selectOption(options, service) {
  const availableOptions = options
    .filter((option) => option.available)
    .sort((first, second) => first.price.total_cents - second.price.total_cents);
  return (
    availableOptions.find((option) => option.service === service) ?? availableOptions[0] ?? null
  );
}

export function useRideOptions() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const draft = useDraft();
  const query = useRideQuote(draft, { isLive: useIsFocused() });
  const quote = query.isError ? undefined : query.data;
  const option = quote ? selectOption(quote.options, draft.service) : null;

  return {
    quote,
    option,
    error: query.error,
    isLoading: query.isLoading,
    // The previous quote stays on screen while the one for the changed draft loads.
    isUpdating: query.isPlaceholderData && isOnline,
    canContinue: isOnline && option !== null,
    reloadQuote: query.refetch,
    openConfirmation: () => navigation.navigate('PaymentConfirm', { service: option.service }),
  };
}
