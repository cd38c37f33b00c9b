/** Sets the CanvasKit global from the files that copyCanvasKit puts in dev/public/. */
export async function loadCanvasKit() {
  // Skia's own LoadSkiaWeb imports Node modules, which breaks the native development bundle.
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit.js';
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Could not load ${script.src}`));
    document.head.append(script);
  });
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (name) => `/${name}` });
}
