import { useMutation, useQueryClient } from '@tanstack/react-query';
import { addMinutes } from 'date-fns/addMinutes';
import { Chip, ErrorNotice, Row } from '../../src/components';
import { useAdapters } from '../../src/hooks/adapters';
import { useNow } from '../../src/hooks/clock';
import { formatLongDate, formatTime } from '../../src/i18n/format';
import { DebugSection } from './DebugSection';

const STEPS_MIN = { '+1 min': 1, '+10 min': 10, '+1 h': 60, '+1 day': 24 * 60 };

export function ClockSection() {
  const { clock } = useAdapters();
  const queryClient = useQueryClient();
  const now = useNow(1000);
  const setClock = useMutation({
    mutationFn: clock.set,
    onSuccess: () => queryClient.invalidateQueries(),
  });
  return (
    <DebugSection title={`Clock: ${formatLongDate(now)}, ${formatTime(now)}`}>
      <ErrorNotice error={setClock.error} />
      <Row gap="sm" canWrap>
        {Object.entries(STEPS_MIN).map(([label, minutes]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setClock.mutate(addMinutes(now, minutes))}
          />
        ))}
        <Chip label="Real time" onPress={() => setClock.mutate(new Date())} />
      </Row>
    </DebugSection>
  );
}
