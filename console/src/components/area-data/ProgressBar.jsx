/** `percent` is from 0 to 100. */
export default function ProgressBar({ label, percent }) {
  return (
    <div className="flex flex-col gap-2">
      <p className="flex justify-between font-medium">
        {label}
        <span className="text-secondary tabular-nums">{percent}&nbsp;%</span>
      </p>
      <progress
        aria-label={label}
        max={100}
        value={percent}
        className="h-2 w-full appearance-none overflow-hidden rounded-full bg-track [&::-moz-progress-bar]:bg-primary [&::-webkit-progress-bar]:bg-track [&::-webkit-progress-value]:bg-primary [&::-webkit-progress-value]:transition-all"
      />
    </div>
  );
}
