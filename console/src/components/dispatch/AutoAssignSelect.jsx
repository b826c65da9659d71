import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDispatchSettings } from '../../hooks/useDispatch';
import { saveDispatchSettings } from '../../services/dispatchApi';

const MODES = ['off', 'night', 'always'];

export default function AutoAssignSelect() {
  const { t } = useTranslation('dispatch');
  const settings = useDispatchSettings().data;
  const change = useAction(saveDispatchSettings, {
    successMessage: ({ auto_assign }) => t(`autoAssign.saved.${auto_assign}`),
  });
  if (!settings) return null;
  return (
    <label className="flex items-center gap-2 text-[13px] text-secondary">
      {t('autoAssign.label')}
      <select
        value={(change.isPending ? change.variables : settings).auto_assign}
        onChange={(event) => change.run({ auto_assign: event.target.value })}
        className="h-7 rounded-lg border border-border bg-card px-1.5 font-medium text-foreground"
      >
        {MODES.map((mode) => (
          <option key={mode} value={mode}>
            {t(`autoAssign.modes.${mode}`)}
          </option>
        ))}
      </select>
    </label>
  );
}
