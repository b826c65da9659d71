import { formatPhone } from '../../utils/formatters';

export default function PhoneLink({ phone }) {
  if (!phone) return null;
  return (
    <a href={`tel:${phone}`} className="link whitespace-nowrap">
      {formatPhone(phone)}
    </a>
  );
}
