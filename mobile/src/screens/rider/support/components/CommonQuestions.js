import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Icon, Row, Text, Touchable } from '../../../../components';
import { createStyles } from '../../../../styles/theme';

const TOPICS = ['cancellation', 'pickup', 'skis', 'shared', 'night', 'payment', 'children'];

export function CommonQuestions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openTopic, setOpenTopic] = useState(null);
  return (
    <Column>
      {TOPICS.map((topic, index) => {
        const isOpen = topic === openTopic;
        return (
          <Column key={topic}>
            {index > 0 && <Divider />}
            <Touchable aria-expanded={isOpen} onPress={() => setOpenTopic(isOpen ? null : topic)}>
              <Row style={styles.row}>
                <Text color={isOpen ? 'accent' : 'text'} style={styles.question}>
                  {t(`support.questions.${topic}.question`)}
                </Text>
                <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
              </Row>
            </Touchable>
            {isOpen && (
              <Text variant="small" color="textSecondary" style={styles.answer}>
                {t(`support.questions.${topic}.answer`)}
              </Text>
            )}
          </Column>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.md },
}));
