import { FONT_SCALE_EVENT_TYPE } from '../../apps/mobile/dev/fontScaleEvent.js';

/** Changes the device's system text size. A `fontScale` of 2 is 200%. */
export async function setFontScale(page, fontScale) {
  await page.evaluate(
    ([type, detail]) => {
      window.dispatchEvent(new CustomEvent(type, { detail }));
      // The server's pages size their text in rem.
      document.documentElement.style.fontSize = `${detail * 100}%`;
    },
    [FONT_SCALE_EVENT_TYPE, fontScale]
  );
}
