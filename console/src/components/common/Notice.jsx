import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import { TONE_CLASSES } from '../../utils/theme';

const ICONS = {
  primary: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export default function Notice({ tone = 'primary', icon, action, children }) {
  const Icon = icon ?? ICONS[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`flex items-center gap-3 rounded-lg border-l-4 border-current px-3 py-2.5 ${TONE_CLASSES[tone]}`}
    >
      <Icon aria-hidden className="size-[18px] shrink-0" />
      <div className="min-w-0 grow wrap-anywhere">{children}</div>
      {action}
    </div>
  );
}
