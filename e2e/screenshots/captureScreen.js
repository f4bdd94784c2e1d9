const SETTLE_DELAY_MS = 400;
const DEVICES = [
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {width: 390, height: 844, insets: {top: 50, bottom: 30}},
];

/** Writes the current screen to build/screenshots/ in both themes and both sizes. */
export const captureScreen = async (page, name) => {
  const session = await page.context().newCDPSession(page);
  for (const {width, height, insets} of DEVICES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: `build/screenshots/${name}.${colorScheme}.${width}x${height}.png`,
      });
    }
  }
};
