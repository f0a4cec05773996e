import { FONT_SCALE_EVENT_TYPE } from '../../apps/mobile/dev/fontScaleEvent.js';

/** Changes the device's system text size. A `fontScale` of 2 is 200%. */
export async function setFontScale(page, fontScale) {
  await page.evaluate(
    ([type, detail]) => window.dispatchEvent(new CustomEvent(type, { detail })),
    [FONT_SCALE_EVENT_TYPE, fontScale]
  );
}
