import { useQuery } from '@tanstack/react-query';
import { ListRow, Text } from '../../src/components';
import { api } from '../../src/services/apiClient';
import { DebugSection } from './DebugSection';

const VISIBLE_MAIL_COUNT = 3;

export function MailboxSection() {
  const { data: mails = [] } = useQuery({
    queryKey: ['dev', 'mail'],
    queryFn: () => api.get('/dev/mail'),
    staleTime: 0,
    refetchInterval: 2000,
  });
  return (
    <DebugSection title="Mailbox">
      {mails.length === 0 && (
        <Text variant="small" color="textSecondary">
          No mail yet. Sign-in codes appear here.
        </Text>
      )}
      {mails.slice(0, VISIBLE_MAIL_COUNT).map((mail, index) => (
        <ListRow key={index} icon="mail" title={mail.subject} subtitle={mail.to} />
      ))}
    </DebugSection>
  );
}
