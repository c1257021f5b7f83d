import { randomInt, randomUUID } from "node:crypto";
import { Agent } from "node:http";
import axios, { type AxiosInstance } from "axios";
import { SERVER_URL } from "./environment";

// A reused connection can be closed by the server's idle timeout just as a request starts.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

export type Account = {
  id: string;
  name: string;
  email: string;
  password: string;
  phone?: string;
  /** Calls the server as this account, from a device of its own. */
  api: AxiosInstance;
};

export const createEmail = (name = "user"): string =>
  `${
    name
      .toLowerCase()
      .replace(/[^a-z]/g, "")
      .slice(0, 20) || "user"
  }.${randomUUID().slice(0, 8)}@example.com`;

export const createPhoneNumber = (): string => `+1312${randomInt(6_000_000, 9_000_000)}`;

export const createAccount = async (
  name: string,
  options: { phone?: string } = {}
): Promise<Account> => {
  const credentials = { email: createEmail(name), password: "correct horse battery" };
  const { data } = await axios.post(`${SERVER_URL}/dev/accounts`, {
    ...credentials,
    display_name: name,
    phone_e164: options.phone
  });
  const api = axios.create({
    baseURL: SERVER_URL,
    headers: { Authorization: `Bearer ${data.access_token}` }
  });
  return { id: data.profile.id, name, ...credentials, ...options, api };
};

export const getLatestCode = async (email: string): Promise<string | undefined> => {
  const { data } = await axios.get(`${SERVER_URL}/dev/mail`, { params: { email } });
  return data.items[0]?.code;
};

/** The seeded account, which every test shares. Change nothing as this user. */
export const DEMO_ACCOUNT = { email: "ana@example.com", password: "kithline-demo" };
