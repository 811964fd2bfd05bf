import type { BrowserContext } from '@playwright/test';

/** Saves decoding 16 megapixels per device. The image keeps its layout, which `map.ts` measures. */
export async function hideAerialImage(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.insertRule('.map-aerial { opacity: 0 }');
    document.adoptedStyleSheets.push(styleSheet);
  });
}
