import logoUrl from '../../assets/logo.svg';

export default function Brand() {
  return (
    <span className="flex items-center gap-3 text-xl font-bold text-white">
      <img src={logoUrl} alt="" className="size-9 rounded-full bg-danger-tint p-1.5" />
      Reinette
    </span>
  );
}
