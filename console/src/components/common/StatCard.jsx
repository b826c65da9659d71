import { Link } from 'react-router-dom';
import IconBadge from './IconBadge';
import Skeleton from './Skeleton';

export function StatGrid({ children }) {
  return (
    <div className="grid gap-4 sm:grid-cols-2 sm:max-xl:*:odd:last:col-span-2 xl:auto-cols-fr xl:grid-flow-col xl:grid-cols-none">
      {children}
    </div>
  );
}

/** Shows a skeleton while `value` is undefined. With `to`, the card is a link. */
export default function StatCard({ label, value, hint, icon, tone, to }) {
  const Element = to ? Link : 'div';
  return (
    <Element
      to={to}
      className={`flex items-center justify-between gap-3 rounded-xl bg-card px-5 py-4 shadow-card ${to ? 'ring-primary hover:ring-1' : ''}`}
    >
      <div className="min-w-0 self-start">
        <p className="text-secondary">{label}</p>
        {value === undefined ? (
          <Skeleton rowCount={1} className="w-16" />
        ) : (
          <p className="text-[28px]/9 font-bold">{value}</p>
        )}
        {hint && <p className="text-xs text-secondary">{hint}</p>}
      </div>
      <IconBadge icon={icon} tone={tone} />
    </Element>
  );
}
