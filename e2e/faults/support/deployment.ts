import { execFile } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import axios from "axios";
import { createProcess, findFreePort, LOOPBACK } from "./processes";
import { startProxy } from "./proxy";

const SERVER_DIRECTORY = resolve(__dirname, "../../../server");
const HEALTH_TIMEOUT_MS = 10_000;

const runCommand = promisify(execFile);

const getOutput = async (command: string, ...commandArguments: string[]) =>
  (await runCommand(command, commandArguments, { cwd: SERVER_DIRECTORY })).stdout.trim();

/** PostgreSQL refuses to run as root. */
const getUnprivilegedUser = async () =>
  process.getuid?.() === 0
    ? {
        uid: Number(await getOutput("id", "-u", "nobody")),
        gid: Number(await getOutput("id", "-g", "nobody"))
      }
    : undefined;

const createPostgres = async (directory: string) => {
  const [binaryDirectory, port, user] = await Promise.all([
    getOutput("pg_config", "--bindir"),
    findFreePort(),
    getUnprivilegedUser()
  ]);
  if (user) await chown(directory, user.uid, user.gid);
  const options = { ...user, cwd: directory };
  const initdbArguments = ["-D", "postgres", "-U", "kithline", "-A", "trust", "--no-sync"];
  await runCommand(join(binaryDirectory, "initdb"), initdbArguments, options);

  const address = ["-h", LOOPBACK, "-p", String(port)];
  const postgres = createProcess(
    join(binaryDirectory, "postgres"),
    ["-D", "postgres", "-k", "", ...address],
    {
      ...options,
      // An immediate shutdown: the next start recovers from the write-ahead log, as after a crash.
      killSignal: "SIGQUIT",
      isReady: () => runCommand(join(binaryDirectory, "pg_isready"), address)
    }
  );
  return { ...postgres, url: `postgresql://kithline@${LOOPBACK}:${port}/kithline` };
};

const createRedis = async (directory: string) => {
  const port = String(await findFreePort());
  const redis = createProcess("redis-server", ["--bind", LOOPBACK, "--port", port, "--save", ""], {
    cwd: directory,
    isReady: () => runCommand("redis-cli", ["-h", LOOPBACK, "-p", port, "ping"])
  });
  return { ...redis, url: `redis://${LOOPBACK}:${port}` };
};

const createServer = async (python: string, settings: Record<string, string>) => {
  const port = await findFreePort();
  const url = `http://${LOOPBACK}:${port}`;
  const server = createProcess(python, ["-m", "dev", "--no-seed", "--port", String(port)], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings },
    isReady: () => axios.get(`${url}/health`, { timeout: HEALTH_TIMEOUT_MS })
  });
  return { ...server, url, proxy: await startProxy(port) };
};

/** Two server processes, PostgreSQL and Redis, all on loopback and used by nothing else. */
export const createDeployment = async () => {
  const directory = await mkdtemp(join(tmpdir(), "kithline-faults-"));
  const [postgres, redis, python] = await Promise.all([
    createPostgres(directory),
    createRedis(directory),
    getOutput("poetry", "env", "info", "--executable")
  ]);
  const settings = {
    DATABASE_URL: postgres.url,
    REDIS_URL: redis.url,
    MEDIA_STORE_URL: pathToFileURL(join(directory, "media")).href
  };
  const servers = [
    await createServer(python, settings),
    await createServer(python, settings)
  ] as const;

  return {
    postgres,
    redis,
    servers,
    start: async () => {
      await Promise.all([postgres.start(), redis.start()]);
      // The first process migrates the database.
      for (const server of servers) await server.start();
    },
    remove: async () => {
      servers.forEach(({ proxy }) => proxy.close());
      await Promise.all([...servers, redis, postgres].map(({ kill }) => kill()));
      await rm(directory, { recursive: true, force: true });
    }
  };
};

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
