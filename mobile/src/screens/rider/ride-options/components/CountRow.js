import { ListRow, Stepper } from '../../../../components';
import { useDraft, useDraftActions } from '../../../../hooks/bookingDraft';

// The limits of the API's `BookingRequest`, by draft field.
const LIMITS = {
  passengers: { min: 1, max: 16 },
  skiCount: { min: 0, max: 16 },
  bagCount: { min: 0, max: 16 },
  childSeatCount: { min: 0, max: 4 },
};

/** Edits the count in the draft's `field`. */
export function CountRow({ field, icon, label }) {
  const draft = useDraft();
  const { updateDraft } = useDraftActions();
  return (
    <ListRow icon={icon} title={label}>
      <Stepper
        label={label}
        value={draft[field]}
        {...LIMITS[field]}
        onChange={(count) => updateDraft({ [field]: count })}
      />
    </ListRow>
  );
}
