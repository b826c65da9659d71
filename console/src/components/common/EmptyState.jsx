import { Inbox } from 'lucide-react';
import IconBadge from './IconBadge';

/** `children` is the button that leads on. */
export default function EmptyState({ icon = Inbox, tone, title, message, children }) {
  return (
    <div className="flex h-full flex-col items-center justify-center px-6 py-10 text-center">
      <IconBadge icon={icon} tone={tone} />
      <p className="mt-3 text-base font-semibold">{title}</p>
      {message && <p className="mt-1 max-w-sm text-secondary">{message}</p>}
      {children && <div className="mt-4">{children}</div>}
    </div>
  );
}
