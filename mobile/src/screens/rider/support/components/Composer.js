import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Badge, IconButton, Row } from '../../../../components';
import { usePersistedState } from '../../../../hooks/persistedState';
import { formatReference } from '../../../../i18n/format';
import { createStyles, useTheme } from '../../../../styles/theme';

const MAX_MESSAGE_LENGTH = 2000;

/** With `rideId` and `reference`, each message refers to that ride. */
export function Composer({ rideId, reference, onSend }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [savedDraft, setSavedDraft] = usePersistedState('supportDraft', '');
  const [draft, setDraft] = useState(savedDraft);
  const body = draft.trim();

  // Saved on leaving rather than on each key, because a save rewrites the whole query cache.
  const saveDraft = useEffectEvent(() => setSavedDraft(draft));
  useEffect(() => () => saveDraft(), []);

  function sendDraft() {
    onSend({ body, ride_id: rideId, ride_reference: reference });
    setDraft('');
    setSavedDraft('');
  }

  return (
    <>
      {Boolean(reference) && (
        <Row>
          <Badge
            tone="info"
            icon="receipt-long"
            label={t('support.aboutRide', { reference: formatReference(reference) })}
          />
        </Row>
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          aria-label={t('support.message')}
          placeholder={t('support.placeholder')}
          placeholderTextColor={colors.textSecondary}
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          icon="send"
          color="onPrimary"
          label={t('support.send')}
          isDisabled={body === ''}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.chip,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  sendButton: { backgroundColor: colors.primary },
}));
