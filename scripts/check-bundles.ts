// Fails when an exported phone bundle contains development code.
import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { argv } from "node:process";

const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|testing)\//;

const exportDirectory = argv[2] ?? "dist";
const sourceMapPaths = readdirSync(exportDirectory, { recursive: true, encoding: "utf8" }).filter(
  (file) => file.endsWith(".map")
);
if (sourceMapPaths.length === 0) throw new Error(`${exportDirectory} holds no source map`);

for (const sourceMapPath of sourceMapPaths) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(exportDirectory, sourceMapPath), "utf8")
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} includes ${developmentSources.join(", ")}`);
  }
  console.log(`${sourceMapPath}: ${sources.length} modules, none from dev/, e2e/ or testing/`);
}
