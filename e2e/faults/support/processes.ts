import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { expect } from "@playwright/test";

export const LOOPBACK = "127.0.0.1";

export const findFreePort = async (): Promise<number> => {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
};

export const waitUntil = (message: string, isTrue: () => boolean | Promise<boolean>) =>
  expect.poll(isTrue, { message, intervals: [100], timeout: 60_000 }).toBe(true);

export type ManagedProcess = {
  /** Resolves when the process answers. */
  start(): Promise<void>;
  /** Ends the process without a clean shutdown. */
  kill(): Promise<void>;
};

type ProcessOptions = SpawnOptions & { isReady(): Promise<unknown> };

export const createProcess = (
  command: string,
  commandArguments: string[],
  { isReady, killSignal = "SIGKILL", ...options }: ProcessOptions
): ManagedProcess => {
  let child: ChildProcess | undefined;
  let errorOutput = "";
  const isRunning = () => child?.exitCode === null && child.signalCode === null;

  return {
    start: async () => {
      child = spawn(command, commandArguments, { ...options, stdio: ["ignore", "ignore", "pipe"] });
      child.stderr?.on("data", (chunk) => (errorOutput = (errorOutput + chunk).slice(-4_000)));
      await once(child, "spawn");
      await waitUntil(`${command} answers`, () => {
        if (!isRunning()) throw new Error(`${command} exited at start-up:\n${errorOutput}`);
        return isReady().then(
          () => true,
          () => false
        );
      });
    },
    kill: async () => {
      if (!child || !isRunning()) return;
      child.kill(killSignal);
      await once(child, "exit");
    }
  };
};
