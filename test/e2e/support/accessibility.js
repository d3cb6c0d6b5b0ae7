// Each page parses axe-core again, so it gets the minified build.
const AXE_PATH = require.resolve('axe-core/axe.min.js');

const SERIOUS_IMPACTS = ['serious', 'critical'];

// These rules concern keyboard focus in a browser. On a phone, a hidden view takes no focus and
// a scroll view needs none.
const BROWSER_ONLY_RULES = {
  'aria-hidden-focus': { enabled: false },
  'scrollable-region-focusable': { enabled: false },
};

/** Resolves to one line for each serious or critical axe-core violation in the app. */
export async function findSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.addScriptTag({ path: AXE_PATH });
  const violations = await page.evaluate(
    async (rules) =>
      (await window.axe.run('#root', { rules, resultTypes: ['violations'] })).violations,
    BROWSER_ONLY_RULES,
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
