import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import concurrently from "concurrently";
import { getDatabaseUrl } from "./database-url";

const LOOPBACK_ADDRESS = "127.0.0.1";

const findLanAddress = (): string => {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  if (!lanInterface) throw new Error("--lan needs a network interface with an IPv4 address");
  return lanInterface.address;
};

const { values: options } = parseArgs({
  options: {
    lan: { type: "boolean", default: false },
    "api-port": { type: "string", default: "8000" },
    "metro-port": { type: "string", default: "8081" },
    "preview-port": { type: "string", default: "8082" }
  }
});

const host = options.lan ? findLanAddress() : LOOPBACK_ADDRESS;
const apiUrl = `http://${host}:${options["api-port"]}`;
const expoEnvironment = {
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none"
};

console.log(`Browser preview  http://localhost:${options["preview-port"]}  (test logins: dev/README.md)
API              ${apiUrl}
Metro            http://${host}:${options["metro-port"]}
Ctrl-C stops all three.
`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: `poetry run python -m dev --host ${host} --port ${options["api-port"]}`,
      cwd: "server",
      env: {
        DATABASE_URL: process.env.DATABASE_URL ?? getDatabaseUrl("kithline_dev"),
        PYTHONUNBUFFERED: "1"
      }
    },
    {
      name: "phone",
      command: `expo start --dev-client ${options.lan ? "--lan" : "--localhost"} --port ${options["metro-port"]}`,
      env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: host }
    },
    {
      name: "preview",
      command: `expo start dev --web --localhost --port ${options["preview-port"]}`,
      env: expoEnvironment
    }
  ],
  { killOthersOn: ["failure", "success"], prefixColors: ["auto"], padPrefix: true }
);

result.catch(() => {
  process.exitCode = 1;
});
