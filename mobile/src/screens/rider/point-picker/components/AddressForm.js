import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ErrorNotice, IconButton, Row, Sheet, TextField } from '../../../../components';
import { MAX_SEARCH_LENGTH, useGeocodeAddress } from '../../../../hooks/area';
import { createStyles } from '../../../../styles/theme';
import { SearchResultRow } from './LocationRow';

/** Geocodes a typed address. The rider always chooses among the results, even a single one. */
export function AddressForm({ onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const geocoding = useGeocodeAddress();
  const [address, setAddress] = useState('');
  const results = geocoding.data?.results;
  const isEmpty = address.trim() === '';

  function findAddress() {
    if (!isEmpty) geocoding.mutate(address.trim());
  }

  function selectResult(result) {
    geocoding.reset();
    onSelect(result);
  }

  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-start">
        <TextField
          label={t('booking.picker.address')}
          placeholder={t('booking.picker.addressPlaceholder')}
          autoComplete="street-address"
          enterKeyHint="search"
          maxLength={MAX_SEARCH_LENGTH}
          value={address}
          error={results?.length === 0 ? t('booking.picker.addressNotFound') : undefined}
          style={styles.field}
          onChangeText={setAddress}
          onSubmitEditing={findAddress}
        />
        <IconButton
          icon={geocoding.isPending ? 'hourglass-empty' : 'search'}
          variant="tinted"
          label={t('booking.picker.findAddress')}
          isDisabled={isEmpty || geocoding.isPending}
          style={styles.button}
          onPress={findAddress}
        />
      </Row>
      <ErrorNotice error={geocoding.error} onRetry={findAddress} />
      <Sheet
        isOpen={results?.length > 0}
        title={t('booking.picker.chooseAddress')}
        onClose={geocoding.reset}
      >
        <Column>
          {results?.map((result, index) => (
            <SearchResultRow key={index} result={result} onPress={() => selectResult(result)} />
          ))}
        </Column>
      </Sheet>
    </Column>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  field: { flex: 1 },
  // Aligns the button with the input, below the field's label.
  button: { marginTop: typography.smallStrong.lineHeight + spacing.sm },
}));
