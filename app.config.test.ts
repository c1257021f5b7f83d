import { execFile } from "node:child_process";
import { promisify } from "node:util";

const CLI_TIMEOUT_MS = 120_000;

jest.setTimeout(CLI_TIMEOUT_MS);

// Without Jest's NODE_ENV, each command chooses its own mode, as it does in a terminal.
const runExpo = (command: string, variables: Record<string, string>) =>
  promisify(execFile)("node_modules/.bin/expo", command.split(" "), {
    cwd: __dirname,
    env: { ...process.env, NODE_ENV: undefined, EXPO_OFFLINE: "1", ...variables },
    timeout: CLI_TIMEOUT_MS
  });

// Xcode and Gradle run export:embed.
const EMBED_COMMAND = "export:embed --platform ios --dev false --bundle-output dist/main.jsbundle";

it.each([
  ["export", "http://chat.test"],
  [EMBED_COMMAND, "http://chat.test"],
  [EMBED_COMMAND, "https://"],
  [EMBED_COMMAND, ""]
])("fails `expo %s` for the address %p", async (command, apiUrl) => {
  await expect(runExpo(command, { EXPO_PUBLIC_API_URL: apiUrl })).rejects.toThrow(
    `requires an https:// EXPO_PUBLIC_API_URL, but it is "${apiUrl}"`
  );
});

it.each([
  ["production", "https://chat.test/api"],
  ["development", "http://192.168.1.2:8000"],
  ["development", ""]
])("loads in %s mode with the address %p", async (mode, apiUrl) => {
  const variables = { NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl };

  const { stdout } = await runExpo("config --json", variables);

  expect(JSON.parse(stdout).name).toBe("Kithline");
});
