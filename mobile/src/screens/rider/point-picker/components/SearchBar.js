import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { BackButton, Icon, IconButton, Row } from '../../../../components';
import { MAX_SEARCH_LENGTH } from '../../../../hooks/area';
import { createStyles, useTheme } from '../../../../styles/theme';

export function SearchBar({ value, onChangeText, onFocus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.bar}>
      <BackButton />
      <TextInput
        aria-label={t('booking.picker.searchPlaceholder')}
        placeholder={t('booking.picker.searchPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        style={styles.input}
        onChangeText={onChangeText}
        onFocus={onFocus}
      />
      {value ? (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('booking.picker.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : (
        <Icon name="search" style={styles.searchIcon} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing, typography }) => ({
  bar: {
    ...shadows.floating,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  searchIcon: { marginRight: spacing.md },
}));
