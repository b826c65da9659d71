import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../../components';
import { useDraft, useDraftActions } from '../../../../hooks/bookingDraft';

/** `option` is the selected quote option, or null while there is none. */
export function SharingRow({ option }) {
  const { t } = useTranslation();
  const { isShared } = useDraft();
  const { updateDraft } = useDraftActions();
  const unavailableReason = option?.sharing_unavailable_reason;
  const matchCount = unavailableReason ? 0 : option?.matching_ride_count;

  function describeMatches() {
    if (!option) return null;
    if (unavailableReason) return t(`booking.options.sharingReasons.${unavailableReason}`);
    if (matchCount === 0) return t('booking.options.noMatch');
    return t('booking.options.matches', { count: matchCount });
  }

  return (
    <SwitchRow
      icon="groups"
      title={t('booking.options.share')}
      subtitle={describeMatches()}
      subtitleColor={matchCount > 0 ? 'success' : 'textSecondary'}
      value={isShared && !unavailableReason}
      isDisabled={Boolean(unavailableReason)}
      onValueChange={(value) => updateDraft({ isShared: value })}
    />
  );
}
