import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Skeleton, Text, Touchable } from '../../../../components';
import { useDraftActions } from '../../../../hooks/bookingDraft';
import { useNow } from '../../../../hooks/clock';
import {
  formatDistance,
  formatDuration,
  formatPrice,
  formatShortDate,
  formatTime,
} from '../../../../i18n/format';
import { createStyles } from '../../../../styles/theme';
import { countValleyDays } from '../../../../utils/valleyTime';

const SERVICE_ICONS = {
  private: 'airport-shuttle',
  night: 'dark-mode',
  airport: 'flight',
  station: 'train',
};
const TILE_HEIGHT = 60;

export function ServiceTiles({ quote, selectedOption }) {
  const { t } = useTranslation();
  const { updateDraft } = useDraftActions();
  const now = useNow();

  function describeOption(option) {
    if (option.available) {
      return `${formatDistance(quote.distance_m)} · ${formatDuration(quote.duration_s)}`;
    }
    if (option.start_date) {
      return t('booking.options.startsOn', { date: formatShortDate(option.start_date) });
    }
    if (option.opens_at) {
      const isToday = countValleyDays(now, option.opens_at) === 0;
      return t(isToday ? 'booking.options.opensAt' : 'booking.options.opensOn', {
        date: formatShortDate(option.opens_at),
        time: formatTime(option.opens_at),
      });
    }
    return t(`booking.options.reasons.${option.unavailable_reason}`);
  }

  return (
    <Row
      gap="sm"
      align="stretch"
      canWrap
      role="radiogroup"
      aria-label={t('booking.options.service')}
    >
      {quote.options.map((option) => (
        <ServiceTile
          key={option.service}
          option={option}
          description={describeOption(option)}
          isSelected={option === selectedOption}
          onPress={() => updateDraft({ service: option.service })}
        />
      ))}
    </Row>
  );
}

function ServiceTile({ option, description, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { service, available, price } = option;
  const name = t(`common.services.${service}`);
  const priceText = available ? formatPrice(price.total_cents) : null;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, description, priceText].filter(Boolean).join(', ')}
      disabled={!available}
      style={[styles.tile, !available && styles.unavailable, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Row gap={null} justify="space-between" canWrap>
        <Row gap="xs">
          <Icon
            name={SERVICE_ICONS[service]}
            size={18}
            color={available ? 'accent' : 'textSecondary'}
          />
          <Text variant="smallStrong" color={available ? 'text' : 'neutral'}>
            {name}
          </Text>
        </Row>
        {available && <Text variant="smallStrong">{priceText}</Text>}
      </Row>
      <Text variant="caption" color={available ? 'textSecondary' : 'neutral'}>
        {description}
      </Text>
    </Touchable>
  );
}

export function ServiceTilesSkeleton() {
  const { t } = useTranslation();
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={t('common.loading')}>
      {[0, 1].map((rowIndex) => (
        <Row key={rowIndex} justify="space-between" gap={null}>
          <Skeleton width="49%" height={TILE_HEIGHT} />
          <Skeleton width="49%" height={TILE_HEIGHT} />
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: TILE_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  unavailable: { borderColor: colors.track, backgroundColor: colors.track },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
