import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Chip, ListRow, Row, SwitchRow, Text } from '../../src/components';
import { useAdapters } from '../../src/hooks/adapters';
import { usePushPermission } from '../../src/hooks/push';
import { api } from '../../src/services/apiClient';
import { DebugSection } from './DebugSection';

const VISIBLE_PUSH_COUNT = 5;
const GATEWAY_MODES = { deliver: 'Deliver', fail: 'Fail', hang: 'Hang' };

export function PushSection() {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const permission = usePushPermission();
  const { data: gateway, refetch } = useQuery({
    queryKey: ['dev', 'push'],
    queryFn: () => api.get('/dev/push'),
    staleTime: 0,
    refetchInterval: 2000,
  });
  const modeUpdate = useMutation({
    mutationFn: (mode) => api.put('/dev/push', { mode }),
    onSuccess: () => refetch(),
  });

  function setPermission(isGranted) {
    push.setPermission(isGranted ? 'granted' : 'requestable');
    queryClient.invalidateQueries({ queryKey: ['push', 'permission'] });
  }

  return (
    <DebugSection title="Push">
      <Row gap="sm" role="radiogroup" aria-label="Push gateway">
        {Object.entries(GATEWAY_MODES).map(([mode, label]) => (
          <Chip
            key={mode}
            label={label}
            isSelected={gateway?.mode === mode}
            onPress={() => modeUpdate.mutate(mode)}
          />
        ))}
      </Row>
      <SwitchRow
        title="Notification permission"
        value={permission === 'granted'}
        onValueChange={setPermission}
      />
      {gateway?.sent.length === 0 && (
        <Text variant="small" color="textSecondary">
          No push yet. Calls to the gateway appear here; tap one to open its screen.
        </Text>
      )}
      {gateway?.sent.slice(0, VISIBLE_PUSH_COUNT).map(({ title, body, data }, index) => (
        <ListRow
          key={index}
          icon="notifications"
          title={title}
          subtitle={body}
          onPress={() => push.simulateTap(data)}
        />
      ))}
    </DebugSection>
  );
}
