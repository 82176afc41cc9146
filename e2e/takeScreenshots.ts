/** `npm run screenshots -- [feature[/scenario]...] [options]`; docs/development.md has the options. */
import { mkdirSync, readdirSync, rmSync } from "node:fs";
import { basename, join } from "node:path";

import { buildPreview } from "./harness/buildPreview";
import { writeContactSheets, type Screenshot } from "./harness/contactSheet";
import { createPreviewApp } from "./harness/PreviewApp";
import type { Scenarios } from "./harness/Scenario";
import { parseScreenshotOptions, type ScreenshotOptions } from "./harness/screenshotOptions";
import { servePreview } from "./harness/servePreview";

type Run = ScreenshotOptions & { origin: string };
type NamedScenario = [name: string, scenario: Scenarios[string]];

const SCENARIO_DIRECTORY = join(__dirname, "screenshots");

function reportFailure(location: string, message: string): void {
  console.error(`FAILED ${location}: ${message}`);
  process.exitCode = 1;
}

async function loadScenarios(feature: string, filters: string[]): Promise<NamedScenario[]> {
  const { scenarios }: { scenarios: Scenarios } = await import(`./screenshots/${feature}.ts`);
  return Object.entries(scenarios).filter(
    ([name]) =>
      filters.length === 0 || filters.some((filter) => `${feature}/${name}`.startsWith(filter)),
  );
}

/** A scenario that throws is reported, and captured as it stands. */
async function runScenario(run: Run, outputDirectory: string, [name, scenario]: NamedScenario) {
  const app = await createPreviewApp(run.origin, run.preview);
  const location = `${basename(outputDirectory)}/${name}`;
  const screenshots: Screenshot[] = [];

  async function capture(stateName: string) {
    await app.waitForIdle();
    const path = join(outputDirectory, `${stateName.replace(/[^\w-]+/g, "-")}.png`);
    screenshots.push({ stateName, image: await app.page.screenshot({ path }) });
    if (!run.shouldCheckAccessibility) return;
    for (const violation of await app.findAccessibilityViolations()) {
      reportFailure(`${location} (${stateName})`, violation);
    }
  }

  try {
    await scenario(app, capture);
    if (screenshots.length === 0) await capture(name);
  } catch (error) {
    reportFailure(location, String(error));
    await capture(`FAILED ${name}`);
  }
  for (const error of app.errors) reportFailure(location, error);
  await app.close();
  return screenshots;
}

async function captureFeature(run: Run, feature: string, scenarios: NamedScenario[]) {
  const outputDirectory = join("screenshots", run.variantName, feature);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const screenshots: Screenshot[] = [];
  for (const scenario of scenarios) {
    screenshots.push(...(await runScenario(run, outputDirectory, scenario)));
  }
  const pathPrefix = join(outputDirectory, "sheet");
  const screenWidth = run.preview.viewport.width;
  const sheetPaths = await writeContactSheets(pathPrefix, screenshots, screenWidth);
  console.log(`${feature}: ${screenshots.length} states in ${sheetPaths.join(" ")}`);
}

async function takeScreenshots(options: ScreenshotOptions): Promise<void> {
  buildPreview();
  const server = await servePreview();
  try {
    let scenarioCount = 0;
    for (const feature of readdirSync(SCENARIO_DIRECTORY).map((name) => basename(name, ".ts"))) {
      const scenarios = await loadScenarios(feature, options.filters);
      if (scenarios.length === 0) continue;
      scenarioCount += scenarios.length;
      await captureFeature({ ...options, origin: server.origin }, feature, scenarios);
    }
    if (scenarioCount === 0) reportFailure(options.filters.join(" "), "no scenario matches");
  } finally {
    server.close();
  }
}

void takeScreenshots(parseScreenshotOptions());
