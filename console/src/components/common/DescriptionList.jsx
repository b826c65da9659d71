/** `items` is a list of `[label, value]`. An item whose value is empty or false is left out. */
export default function DescriptionList({ items }) {
  return (
    <dl className="divide-y divide-divider">
      {items
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <div key={label} className="flex justify-between gap-6 py-2 first:pt-0 last:pb-0">
            <dt className="shrink-0 text-secondary">{label}</dt>
            <dd className="min-w-0 text-right font-medium wrap-anywhere">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
