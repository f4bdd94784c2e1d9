const SETTLE_DELAY_MS = 400;
const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};
const LARGE_PHONE = {width: 390, height: 844, insets: {top: 50, bottom: 30}};

// The preview reads `fontScale` on a resize, so it changes only together with the size.
const VARIANTS = [
  {...SMALL_PHONE, colorScheme: 'dark'},
  {...LARGE_PHONE, colorScheme: 'dark', textPercent: 200},
  {...SMALL_PHONE, colorScheme: 'light'},
  {...LARGE_PHONE, colorScheme: 'light'},
  {...LARGE_PHONE, colorScheme: 'dark'},
];

/** Writes the current screen to build/screenshots/ in both themes and both sizes, and once with 200% text. */
export const captureScreen = async (page, name) => {
  const session = await page.context().newCDPSession(page);
  for (const {width, height, insets, colorScheme, textPercent} of VARIANTS) {
    const suffix = textPercent ? `.text${textPercent}` : '';
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.locator('html').evaluate((root, percent) => {
      root.style.fontSize = `${percent}%`;
    }, textPercent ?? 100);
    await page.setViewportSize({width, height});
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: `build/screenshots/${name}.${colorScheme}.${width}x${height}${suffix}.png`,
    });
  }
};
