import { listDetails } from './auditText';

export default function AuditDetails({ details }) {
  return (
    <ul className="flex flex-wrap gap-x-4 gap-y-0.5 text-xs">
      {listDetails(details).map(([label, text]) => (
        <li key={label} className="wrap-anywhere">
          <span className="text-secondary">{label}</span>{' '}
          <span className="font-medium">{text}</span>
        </li>
      ))}
    </ul>
  );
}
