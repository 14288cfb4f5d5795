import type { Page } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_PX = 48;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';

/** Excludes a sheet that another sheet covers, whose controls only a browser can still focus. */
const AXE_CONTEXT = { include: 'body', exclude: '[aria-modal] [aria-hidden=true]' };

/** A phone scrolls by touch, so keyboard focus on scroll views does not apply. */
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'],
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(AXE_CONTEXT)}, ${JSON.stringify(AXE_OPTIONS)})`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumPx) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumPx)
          .map(
            (control) => `Target under ${minimumPx} px: ${control.ariaLabel ?? control.innerText}`,
          ),
      MIN_TARGET_PX,
    );
}

/** Checks roles, labels, contrast and touch target sizes on the current screen. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
