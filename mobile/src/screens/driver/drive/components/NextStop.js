import { useTranslation } from 'react-i18next';
import { Column, Notice, Row, Text } from '../../../../components';
import { CodeStrip } from '../../../../components/CodeStrip';
import { useNow } from '../../../../hooks/clock';
import { formatDateTime, formatTime } from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';
import { LoadChips } from '../../components/LoadChips';
import { CallButton } from './CallButton';

export function NextStop({ stop, phase }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const boardingRide = stop.kind === 'pickup' ? stop.rides[0] : null;
  const overline =
    phase === 'started'
      ? t(`driver.nextStop.${stop.kind}`, { time: formatTime(stop.planned_at) })
      : t(`driver.overline.${phase}`, { time: formatDateTime(stop.planned_at, now) });
  return (
    <Column gap="sm">
      <Row>
        <Column isFlexible>
          <Text variant="caption" color="textSecondary" style={styles.overline}>
            {overline}
          </Text>
          <Text variant="h2" role="heading">
            {stop.label}
          </Text>
          {!stop.label.includes(stop.commune) && (
            <Text variant="small" color="textSecondary">
              {stop.commune}
            </Text>
          )}
        </Column>
        {boardingRide && <CallButton ride={boardingRide} />}
      </Row>
      <LoadChips rides={stop.rides} />
      {Boolean(boardingRide?.note) && (
        <Notice tone="neutral" icon="notes" message={boardingRide.note} />
      )}
      {Boolean(boardingRide?.pickup_code) && (
        <CodeStrip
          isLarge
          label={t('driver.pickupCode')}
          hint={t('driver.pickupCodeHint', { name: boardingRide.rider_first_name })}
          code={boardingRide.pickup_code}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(() => ({ overline: { textTransform: 'uppercase' } }));
