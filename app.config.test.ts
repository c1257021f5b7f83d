import { execFile } from "node:child_process";
import { promisify } from "node:util";

const CONFIG_TIMEOUT_MS = 120_000;

jest.setTimeout(CONFIG_TIMEOUT_MS);

const loadConfig = (mode: "development" | "production", apiUrl: string) =>
  promisify(execFile)("node_modules/.bin/expo", ["config", "--json"], {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: "1", NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl }
  });

it.each(["", "https://", "http://chat.test"])("refuses a release build for %p", async (apiUrl) => {
  await expect(loadConfig("production", apiUrl)).rejects.toThrow(
    `requires an https:// EXPO_PUBLIC_API_URL, but it is "${apiUrl}"`
  );
});

it.each([
  ["production", "https://chat.test/api"],
  ["development", "http://192.168.1.2:8000"],
  ["development", ""]
] as const)("accepts a %s build for %p", async (mode, apiUrl) => {
  const { stdout } = await loadConfig(mode, apiUrl);

  expect(JSON.parse(stdout).name).toBe("Kithline");
});
