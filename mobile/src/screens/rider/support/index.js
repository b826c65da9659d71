import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, QueryState, Screen, Sheet } from '../../../components';
import { CommonQuestions } from './components/CommonQuestions';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { Welcome } from './components/Welcome';
import { useSupportThread } from './hooks/useSupportThread';

export function SupportScreen({ route }) {
  const { t } = useTranslation();
  const thread = useSupportThread();
  const [areQuestionsOpen, setAreQuestionsOpen] = useState(false);
  const hasMessages = thread.messages.length > 0;
  const questionsButton = (
    <IconButton
      icon="help-outline"
      label={t('support.questions.title')}
      onPress={() => setAreQuestionsOpen(true)}
    />
  );
  return (
    <Screen
      header={<Header title={t('support.title')} action={questionsButton} />}
      footer={<Composer {...route.params} onSend={thread.sendMessage} />}
      isScrollable={!hasMessages}
    >
      {hasMessages ? (
        <MessageList thread={thread} />
      ) : (
        <QueryState query={thread.query}>{() => <Welcome />}</QueryState>
      )}
      <Sheet
        isOpen={areQuestionsOpen}
        title={t('support.questions.title')}
        onClose={() => setAreQuestionsOpen(false)}
      >
        <CommonQuestions />
      </Sheet>
    </Screen>
  );
}
