import { ArrowLeft } from 'lucide-react';
import { Link } from 'react-router-dom';

/** `back` is `{ to, label }`, and `children` are the page's actions. */
export default function PageHeader({ title, subtitle, badge, back, children }) {
  return (
    <div className="flex flex-wrap items-center justify-between gap-x-4 gap-y-3">
      <title>{`${title} · Reinette`}</title>
      <div className="min-w-0 flex-1 basis-64">
        {back && (
          <Link to={back.to} className="link mb-1 inline-flex items-center gap-1">
            <ArrowLeft aria-hidden className="size-4" />
            {back.label}
          </Link>
        )}
        <div className="flex flex-wrap items-center gap-x-3">
          <h1 className="text-2xl font-bold wrap-anywhere">{title}</h1>
          {badge}
        </div>
        {subtitle && <p className="text-secondary">{subtitle}</p>}
      </div>
      {children && <div className="flex flex-wrap gap-2">{children}</div>}
    </div>
  );
}
