import { defineConfig } from "@playwright/test";
import { DATABASE_URL, PORT, SERVER_URL, findChromium } from "./e2e/support/environment";

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { isMobile: true } },
    { name: "benchmarks", testDir: "benchmarks", workers: 1, timeout: 600_000 }
  ],
  use: {
    baseURL: SERVER_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        "--disable-quic",
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream"
      ]
    }
  },
  webServer: {
    command: `poetry run python -m dev --port ${PORT} --reset --preview-directory ../dev/dist`,
    cwd: "server",
    url: `${SERVER_URL}/health`,
    env: { DATABASE_URL, CALL_RING_TIMEOUT_SECONDS: "20" },
    timeout: 120_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 5_000 }
  }
});
