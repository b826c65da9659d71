import { TONE_CLASSES } from '../../utils/theme';

export default function IconBadge({ icon: Icon, tone = 'primary' }) {
  return (
    <span
      className={`flex size-12 shrink-0 items-center justify-center rounded-full ${TONE_CLASSES[tone]}`}
    >
      <Icon aria-hidden className="size-[22px]" />
    </span>
  );
}
