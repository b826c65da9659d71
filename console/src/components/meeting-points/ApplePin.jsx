import logoUrl from '../../assets/logo.svg';

export default function ApplePin({ isActive = true, isLarge = false }) {
  return (
    <span
      className={`flex items-center justify-center rounded-full bg-card shadow-card ${isLarge ? 'size-10 ring-2 ring-primary' : 'size-6'}`}
    >
      <img
        src={logoUrl}
        alt=""
        draggable={false}
        className={`size-3/4 ${isActive ? '' : 'opacity-50 grayscale'}`}
      />
    </span>
  );
}
