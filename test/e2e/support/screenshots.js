const LAYOUT_DELAY_MS = 350;

const STANDARD_PHONE = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export async function emulatePhone(page, devTools, { size, insets } = STANDARD_PHONE) {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}

/**
 * Approximates 200% system text, which react-native-web ignores, by scaling each text element.
 * It honours `maxFontSizeMultiplier`, read from React's props because the DOM does not carry it.
 * Returns a function that restores the styles.
 */
function scaleText() {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return maxScale;
    }
    return 2;
  }

  // Only outermost texts have `dir`. A nested text can set its own size, so it is scaled too.
  const selector = '#root [dir="auto"], #root [dir="auto"] *';
  const texts = [...document.querySelectorAll(selector)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, cssText: element.style.cssText };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    element.style.fontSize = `calc(${fontSize} * ${getMaxScale(element)})`;
    element.style.lineHeight = `calc(${lineHeight} * ${getMaxScale(element)})`;
  }
  return () => texts.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}

/** Writes `screenshots/<name>/`: both themes on both phones, and the standard phone at 200% text. */
export async function captureVariants(page, devTools, name) {
  async function capture(variant) {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}/${variant}.png` });
  }

  await capture('390-light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await capture('390-dark');
  await emulatePhone(page, devTools, SMALL_PHONE);
  await capture('320-dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await capture('320-light');
  await emulatePhone(page, devTools);
  const restoreText = await page.evaluateHandle(scaleText);
  await capture('390-large-text');
  await restoreText.evaluate((restore) => restore());
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
