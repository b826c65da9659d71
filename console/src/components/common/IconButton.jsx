export default function IconButton({ icon: Icon, label, className = '', ...props }) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={`inline-flex size-9 shrink-0 items-center justify-center rounded-lg text-neutral transition-colors enabled:hover:bg-track disabled:opacity-40 ${className}`}
      {...props}
    >
      <Icon aria-hidden className="size-[18px]" />
    </button>
  );
}
