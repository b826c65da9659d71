/* Inter, where installed, resembles the phones' system fonts. Icons set their own font inline. */
[dir]:not([style*='font-family']),
input,
textarea {
  font-family: Inter, system-ui, sans-serif !important;
}

input:focus,
textarea:focus {
  outline: none;
}

/* In a desktop window, the preview keeps the width of a phone. */
@media (min-width: 600px) {
  html {
    background: #cfd8e3;
  }

  body {
    width: 390px;
    margin: 0 auto;
    transform: translateZ(0);
  }
}
