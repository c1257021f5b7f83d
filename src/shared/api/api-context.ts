import { createContext, useContext } from "react";
import type { Api } from "./api";
import type { Client } from "./generated/client";

const ApiContext = createContext<Api | null>(null);

export const ApiProvider = ApiContext.Provider;

export const useApi = (): Api => {
  const api = useContext(ApiContext);
  if (!api) throw new Error("useApi was called outside ApiProvider");
  return api;
};

/** Returns the `client` argument of the generated functions. */
export const useApiClient = (): Client => useApi().client;
