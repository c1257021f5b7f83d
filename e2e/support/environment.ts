import { execSync } from "node:child_process";
import { getDatabaseUrl } from "../../scripts/database-url";

export const PORT = Number(process.env.E2E_PORT ?? 8100);
export const SERVER_URL = `http://127.0.0.1:${PORT}`;

/** A database of its own on the server that DATABASE_URL names. Each run starts it empty. */
const DATABASE_NAME = `kithline_e2e_${PORT}`;
export const DATABASE_URL = getDatabaseUrl(DATABASE_NAME);

export const findChromium = (): string =>
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser || command -v google-chrome", {
    encoding: "utf8"
  }).trim();
