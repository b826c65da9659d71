import { useMutation, useQuery } from '@tanstack/react-query';
import { Chip, ErrorNotice, Row } from '../../src/components';
import { useSessionActions } from '../../src/hooks/session';
import { api } from '../../src/services/apiClient';
import { DebugSection } from './DebugSection';

export function LoginSection({ onClose }) {
  const { endSession, startSession } = useSessionActions();
  const logins = useQuery({ queryKey: ['dev', 'logins'], queryFn: () => api.get('/dev/logins') });
  const signIn = useMutation({
    async mutationFn(login) {
      const session = await api.post('/dev/sessions', login);
      onClose();
      await endSession();
      await startSession(session);
    },
  });
  return (
    <DebugSection title="Test logins">
      <ErrorNotice error={logins.error ?? signIn.error} />
      <Row gap="sm" canWrap>
        {logins.data?.map((login) => (
          <Chip
            key={login.name}
            label={`${login.name} (${login.role})`}
            onPress={() => signIn.mutate(login)}
          />
        ))}
      </Row>
    </DebugSection>
  );
}
