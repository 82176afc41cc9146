import axe from "axe-core";
import type { Page } from "playwright-core";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];

/** Rules about web pages and hardware keyboards, which say nothing about the phone app. */
const WEB_ONLY_RULES = ["aria-hidden-focus", "meta-viewport", "scrollable-region-focusable"];

/** Returns one line for each element on screen that breaks a WCAG 2.1 AA rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const options: axe.RunOptions = {
    runOnly: WCAG_TAGS,
    rules: Object.fromEntries(WEB_ONLY_RULES.map((ruleId) => [ruleId, { enabled: false }])),
  };
  const { violations } = await page.evaluate(
    (runOptions) => (window as unknown as { axe: typeof axe }).axe.run(runOptions),
    options,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, "");
      return `${id}: ${element} ${failureSummary}`;
    }),
  );
}
