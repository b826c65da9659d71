<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ title }} · Reinette</title>
    <meta property="og:site_name" content="Reinette" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="{{ route or title }}" />
    <meta property="og:description" content="{{ time ~ '. ' if time }}{{ description }}" />
    <meta property="og:url" content="{{ url }}" />
    <meta name="twitter:card" content="summary" />
    <style>
      :root {
        color-scheme: light dark;
        --page: #f8f9fa;
        --card: #ffffff;
        --text: #1f2933;
        --secondary: #666666;
        --tint: #e3f2fd;
        --accent: #0066cc;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0f1720;
          --card: #1a2531;
          --text: #eef2f6;
          --secondary: #a9b4c0;
          --tint: #14304f;
          --accent: #8cc2ff;
        }
      }
      body {
        margin: 0;
        background: var(--page);
        color: var(--text);
        font: 16px/1.5 system-ui, sans-serif;
      }
      header {
        padding: 48px 16px 80px;
        background: #0066cc;
        color: #ffffff;
        font-size: 28px;
        font-weight: 700;
        text-align: center;
      }
      header svg {
        display: block;
        margin: 0 auto 8px;
      }
      main {
        box-sizing: border-box;
        width: min(440px, 100% - 32px);
        margin: -48px auto 32px;
        padding: 24px;
        border-radius: 24px;
        background: var(--card);
        box-shadow: 0 8px 24px #0b254526;
        overflow-wrap: anywhere;
      }
      h1 {
        margin: 0 0 8px;
        font-size: 24px;
        line-height: 1.25;
      }
      p {
        margin: 0;
        color: var(--secondary);
      }
      section {
        margin-top: 16px;
        padding: 12px 16px;
        border-radius: 12px;
        background: var(--tint);
      }
      section strong {
        display: block;
        color: var(--accent);
      }
      a {
        display: block;
        margin-top: 20px;
        padding: 14px;
        border-radius: 12px;
        background: #0066cc;
        color: #ffffff;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      small {
        display: block;
        margin-top: 12px;
        color: var(--secondary);
        font-size: 14px;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <header>
      <svg width="72" height="72" viewBox="0 0 72 72" aria-hidden="true">
        <circle cx="36" cy="36" r="36" fill="#ffffff" />
        <path
          d="M36 25c-8-5-19-1-19 12 0 11 7 22 14 22 2 0 3-1 5-1s3 1 5 1c7 0 14-11 14-22 0-13-11-17-19-12z"
          fill="#d32f2f"
        />
        <path d="M36 22c0-6 4-10 10-10 0 6-4 10-10 10z" fill="#1e7e34" />
      </svg>
      Reinette
    </header>
    <main>
      <h1>{{ title }}</h1>
      <p>{{ description }}</p>
      {% if route %}
      <section><strong>{{ route }}</strong>{{ time }}</section>
      {% endif %}
      <a href="{{ app_url }}">{{ open_app }}</a>
      <small>{{ install_hint }}</small>
    </main>
  </body>
</html>
