@import 'tailwindcss';
@import '@fontsource-variable/inter';

/* `static` emits unused tokens too, because the map and the charts read them at run time. */
@theme static {
  --font-sans: 'Inter Variable', system-ui, sans-serif;

  --color-*: initial;
  --color-white: #ffffff;
  --color-primary: #0066cc;
  --color-primary-hover: #0055aa;
  --color-primary-tint: #e3f2fd;
  --color-deep: #0b2545;
  --color-page: #f8f9fa;
  --color-card: #ffffff;
  --color-track: #e9ecef;
  --color-divider: #eeeeee;
  --color-border: #ced4da;
  --color-foreground: #1f2933;
  --color-secondary: #666666;
  --color-success: #155724;
  --color-success-tint: #e8f5e8;
  --color-warning: #856404;
  --color-warning-tint: #fff3cd;
  --color-danger: #721c24;
  --color-danger-tint: #ffebee;
  --color-danger-solid: #c62828;
  --color-neutral: #495057;
  --color-neutral-tint: #e9ecef;
  --color-map-outside: #dfe6ed;
  --color-map-inside: #f0f5fa;
  --color-map-road-edge: #a3b3c4;

  --shadow-card: 0 1px 3px rgb(0 0 0 / 0.12);
  --shadow-overlay: 0 12px 32px rgb(11 37 69 / 0.22);

  --animate-enter: enter 150ms ease-out;
  @keyframes enter {
    from {
      translate: 0 8px;
    }
  }
}

@layer base {
  body {
    @apply bg-page text-sm text-foreground antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }

  select.control {
    appearance: none;
    background: no-repeat right 0.625rem center / 1rem
      url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%23495057' stroke-width='2' stroke-linecap='round'%3E%3Cpath d='m6 9 6 6 6-6'/%3E%3C/svg%3E");
    padding-right: 2rem !important;
  }

  button:enabled {
    cursor: pointer;
  }
}

@utility control {
  @apply min-h-10 w-full rounded-lg border border-border bg-card px-3 py-2 -outline-offset-1;
  @apply placeholder:text-secondary disabled:bg-page [&[readonly]]:bg-page aria-invalid:border-danger-solid;
}

@utility link {
  @apply font-medium text-primary hover:underline;
}

/* A column of the Support page, which fills the window below the page header. */
@utility support-pane {
  @apply h-[28rem] md:h-[max(28rem,100dvh-12rem)] lg:h-[max(28rem,100dvh-7.5rem)];
}
