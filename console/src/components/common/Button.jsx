import { LoaderCircle } from 'lucide-react';
import { Link } from 'react-router-dom';

const VARIANT_CLASSES = {
  primary: 'border-transparent bg-primary text-white not-disabled:hover:bg-primary-hover',
  outline: 'border-primary bg-card text-primary not-disabled:hover:bg-primary-tint',
  secondary: 'border-border bg-card text-foreground not-disabled:hover:bg-page',
  ghost: 'border-transparent text-primary not-disabled:hover:bg-primary-tint',
  danger: 'border-transparent bg-danger-solid text-white not-disabled:hover:bg-danger',
  dangerOutline: 'border-border bg-card text-danger-solid not-disabled:hover:bg-danger-tint',
};
const SIZE_CLASSES = { medium: 'min-h-10 px-4', small: 'min-h-8 px-3 text-[13px]' };

/** With `to`, renders a link that looks like a button. */
export default function Button({
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  disabled = false,
  className = '',
  children,
  ...props
}) {
  const Icon = isLoading ? LoaderCircle : icon;
  const Element = props.to ? Link : 'button';
  const buttonProps = props.to ? {} : { type: 'button', disabled: disabled || isLoading };
  return (
    <Element
      className={`inline-flex shrink-0 items-center justify-center gap-2 rounded-lg border font-semibold whitespace-nowrap transition-colors disabled:opacity-50 ${VARIANT_CLASSES[variant]} ${SIZE_CLASSES[size]} ${className}`}
      {...buttonProps}
      {...props}
    >
      {Icon && <Icon aria-hidden className={`size-4 ${isLoading ? 'animate-spin' : ''}`} />}
      {children}
    </Element>
  );
}
