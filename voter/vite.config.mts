import { defineConfig } from 'vite';

// The page is a single chunk, so it has no module to preload.
export default defineConfig({ build: { modulePreload: false } });
