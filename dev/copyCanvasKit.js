import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';

const FILE_NAMES = ['canvaskit.js', 'canvaskit.wasm'];

/** Copies Skia's WebAssembly build to dev/public/, from where Expo serves it to the preview. */
export function copyCanvasKit() {
  const require = createRequire(import.meta.url);
  for (const fileName of FILE_NAMES) {
    const sourcePath = require.resolve(`canvaskit-wasm/bin/full/${fileName}`);
    cpSync(sourcePath, new URL(`public/${fileName}`, import.meta.url));
  }
}
