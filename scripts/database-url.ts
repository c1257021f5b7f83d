const LOCAL_SERVER_URL = "postgresql://127.0.0.1:5432";

/** Returns the address of `databaseName` on the server in DATABASE_URL, or on the local server. */
export const getDatabaseUrl = (databaseName: string): string => {
  const url = new URL(process.env.DATABASE_URL ?? LOCAL_SERVER_URL);
  url.pathname = databaseName;
  return url.href;
};
