import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Chip, ErrorNotice, Row, Text } from '../../src/components';
import { useAdapters } from '../../src/hooks/adapters';
import { api } from '../../src/services/apiClient';
import { BILLING_MODES } from '../fakeBilling';
import { DebugSection } from './DebugSection';

const GATEWAY_MODES = ['approve', 'decline', 'timeout', 'hang'];

function ModePicker({ label, modes, selectedMode, onSelect }) {
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Row gap="sm" canWrap role="radiogroup" aria-label={label}>
        {modes.map((mode) => (
          <Chip
            key={mode}
            label={mode}
            isSelected={mode === selectedMode}
            onPress={() => onSelect(mode)}
          />
        ))}
      </Row>
    </>
  );
}

export function PaymentSection() {
  const { billing } = useAdapters();
  const [billingMode, setBillingMode] = useState(billing.getMode);
  const gateway = useQuery({
    queryKey: ['dev', 'payments'],
    queryFn: () => api.get('/dev/payments'),
    staleTime: 0,
  });
  const gatewayUpdate = useMutation({
    mutationFn: (mode) => api.put('/dev/payments', { mode }),
    onSuccess: () => gateway.refetch(),
  });

  function selectBillingMode(mode) {
    billing.setMode(mode);
    setBillingMode(mode);
  }

  return (
    <DebugSection title="Payments">
      <ErrorNotice error={gateway.error ?? gatewayUpdate.error} />
      <ModePicker
        label="Card gateway"
        modes={GATEWAY_MODES}
        selectedMode={gateway.data?.mode}
        onSelect={gatewayUpdate.mutate}
      />
      <ModePicker
        label="Plan billing"
        modes={BILLING_MODES}
        selectedMode={billingMode}
        onSelect={selectBillingMode}
      />
    </DebugSection>
  );
}
