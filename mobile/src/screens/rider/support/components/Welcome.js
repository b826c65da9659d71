import { useTranslation } from 'react-i18next';
import { Card, Column, IconBadge, Row, Text } from '../../../../components';
import { CommonQuestions } from './CommonQuestions';

export function Welcome() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Row>
          <IconBadge icon="support-agent" size={56} />
          <Column isFlexible>
            <Text variant="h4" role="heading">
              {t('support.welcome.title')}
            </Text>
            <Text variant="small" color="textSecondary">
              {t('support.welcome.message')}
            </Text>
          </Column>
        </Row>
      </Card>
      <Card gap="xs">
        <Text variant="bodyStrong" role="heading">
          {t('support.questions.title')}
        </Text>
        <CommonQuestions />
      </Card>
    </>
  );
}
