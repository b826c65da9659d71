/** `isFlush` removes the padding around `children`, for a table or a map. */
export default function Card({ title, actions, isFlush = false, className = '', children }) {
  return (
    <section
      className={`flex min-w-0 flex-col overflow-hidden rounded-xl bg-card shadow-card ${className}`}
    >
      {title && (
        <div className="flex flex-wrap items-center justify-between gap-2 px-4 pt-4 pb-3">
          <h2 className="text-lg font-semibold">{title}</h2>
          {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
        </div>
      )}
      <div className={`min-h-0 grow ${isFlush ? '' : 'p-4 not-first:pt-0'}`}>{children}</div>
    </section>
  );
}
