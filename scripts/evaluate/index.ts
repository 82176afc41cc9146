import { readFileSync } from "node:fs";

import { evaluateNames } from "./evaluateNames";
import { evaluateProducts } from "./evaluateProducts";
import { evaluateMatches, evaluateRecalls } from "./evaluateRecalls";

/** Takes the records of each input file, and returns the output records. */
type Evaluator = (...recordSets: unknown[][]) => unknown[] | Promise<unknown[]>;

const MODES = new Map<string, { fileCount: number; evaluate: Evaluator }>([
  ["products", { fileCount: 1, evaluate: evaluateProducts }],
  ["recalls", { fileCount: 1, evaluate: evaluateRecalls }],
  ["matches", { fileCount: 2, evaluate: evaluateMatches }],
  ["names", { fileCount: 1, evaluate: evaluateNames }],
]);

const USAGE = `Usage: npm run evaluate -- products|recalls|names FILE
       npm run evaluate -- matches RECALLS_FILE PRODUCTS_FILE`;

function readJsonLines(path: string): unknown[] {
  const lines = new TextDecoder().decode(readFileSync(path)).split("\n");
  return lines.flatMap((line, index) => {
    if (line.trim() === "") return [];
    try {
      return [JSON.parse(line)];
    } catch {
      throw new Error(`${path}, line ${index + 1}: expected one JSON value per line, in UTF-8`);
    }
  });
}

async function runEvaluation([modeName = "", ...paths]: string[]): Promise<void> {
  const mode = MODES.get(modeName);
  if (!mode || paths.length !== mode.fileCount) throw new Error(USAGE);
  const results = await mode.evaluate(...paths.map(readJsonLines));
  process.stdout.write(results.map((result) => `${JSON.stringify(result)}\n`).join(""));
}

runEvaluation(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
