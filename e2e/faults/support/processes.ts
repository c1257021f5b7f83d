import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";
import { waitUntil } from "./waiting";

export const LOOPBACK = "127.0.0.1";

// Below the ephemeral range, so that no other socket is given the port of a killed process.
let nextPort = randomInt(20_000, 30_000);

export const findFreePort = async (): Promise<number> => {
  const port = nextPort++;
  const server = createServer().listen(port, LOOPBACK);
  try {
    await once(server, "listening");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    return findFreePort();
  }
  await once(server.close(), "close");
  return port;
};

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
