import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  plugins: [react()],
  server: {
    proxy: {
      // The API compares Origin with Host, so the proxy must forward both headers unchanged.
      '^/admin/': {
        target: process.env.API_URL ?? 'http://127.0.0.1:8000',
        changeOrigin: false,
        ws: true,
      },
    },
  },
  test: { environment: 'jsdom', include: ['src/**/*.test.{ts,tsx}'] },
});
