import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  server: {
    // The API's routes are at the root, so every path outside the base belongs to it.
    proxy: {
      '^/(?!console|$)': { target: process.env.API_URL ?? 'http://127.0.0.1:8000', ws: true },
    },
  },
  build: {
    outDir: '../server/reinette/console',
    emptyOutDir: true,
    // The content security policy allows no font or script from a data: URL.
    assetsInlineLimit: 0,
    // In kB. maplibre-gl is one module of about this size, loaded only by pages with a map.
    chunkSizeWarningLimit: 1100,
  },
  test: { environment: 'jsdom', setupFiles: './test/setup.js', testTimeout: 20_000 },
});
