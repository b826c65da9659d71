import { Radio, RadioGroup } from '@headlessui/react';

/** Radio buttons as cards. A choice is `{ value, title, subtitle?, aside?, disabled? }`. */
export default function ChoiceList({ label, choices, value, onChange }) {
  return (
    <RadioGroup
      aria-label={label}
      value={value ?? null}
      onChange={onChange}
      className="flex flex-col gap-1.5"
    >
      <p aria-hidden className="font-medium">
        {label}
      </p>
      {choices.map((choice) => (
        <Radio
          key={choice.value}
          value={choice.value}
          disabled={choice.disabled}
          className="group flex cursor-pointer items-center gap-3 rounded-lg border border-border bg-card px-3 py-2 data-checked:border-primary data-checked:bg-primary-tint data-disabled:cursor-default data-disabled:border-track data-disabled:bg-transparent data-disabled:text-secondary"
        >
          <span className="size-4 shrink-0 rounded-full border border-border bg-card group-data-checked:border-[5px] group-data-checked:border-primary group-data-disabled:bg-track" />
          <span className="min-w-0 grow">
            <span className="block font-semibold">{choice.title}</span>
            <span className="block text-xs text-secondary">{choice.subtitle}</span>
          </span>
          <span className="font-semibold">{choice.aside}</span>
        </Radio>
      ))}
    </RadioGroup>
  );
}
