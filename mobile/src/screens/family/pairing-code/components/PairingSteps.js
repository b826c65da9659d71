import { useTranslation } from 'react-i18next';
import { Card, Column, IconBadge, Notice, Row, Text } from '../../../../components';

const STEP_ICONS = { install: 'download', choose: 'touch-app', enter: 'keyboard' };

export function PairingSteps() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text variant="bodyStrong" role="heading">
          {t('family.pairing.steps.title')}
        </Text>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <Row key={step}>
            <IconBadge icon={icon} />
            <Column isFlexible>
              <Text>{t(`family.pairing.steps.${step}`, { button: t('auth.childSignIn') })}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Notice tone="neutral" icon="lock" message={t('family.pairing.warning')} />
    </>
  );
}
