import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppleLogo, Column, IconBadge, Row, Text, Touchable } from '../../../../components';
import { createStyles } from '../../../../styles/theme';

const KIND_ICONS = {
  address: 'home',
  street: 'signpost',
  lift: 'downhill-skiing',
  lodging: 'hotel',
  airport: 'flight',
  station: 'train',
  saved: 'star',
  recent: 'history',
  map: 'map',
};

/** `kind` is a kind of search result, or saved, recent or map. */
export function LocationIcon({ kind }) {
  const styles = useStyles();
  if (kind !== 'meeting_point') return <IconBadge icon={KIND_ICONS[kind]} />;
  return (
    <View style={styles.appleDisc}>
      <AppleLogo size={24} />
    </View>
  );
}

export function LocationText({ title, subtitle }) {
  return (
    <Column isFlexible>
      <Text variant="bodyStrong" numberOfLines={2}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

/** `children` go at the trailing edge, outside the pressable part. */
export function LocationRow({ kind, title, subtitle, onPress, children }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Touchable style={styles.row} onPress={onPress}>
        <LocationIcon kind={kind} />
        <LocationText title={title} subtitle={subtitle} />
      </Touchable>
      {children}
    </Row>
  );
}

export function SearchResultRow({ result, onPress }) {
  const { t } = useTranslation();
  const subtitle = [t(`booking.picker.kinds.${result.kind}`), result.commune].filter(Boolean);
  return (
    <LocationRow
      kind={result.kind}
      title={result.name}
      subtitle={subtitle.join(' · ')}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  appleDisc: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.tones.danger.tint,
  },
}));
