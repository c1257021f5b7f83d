import { v4 as createUuid } from "uuid";
import type { Services } from "core/services";

type Dependencies = Pick<Services, "secureStorage" | "pinHasher">;

type PinRecord = { version: 1; salt: string; hash: string };

export const savePin = async (dependencies: Dependencies, pin: string): Promise<void> => {
  const salt = createUuid();
  const hash = await dependencies.pinHasher.hashPin(pin, salt);
  const record: PinRecord = { version: 1, salt, hash };
  await dependencies.secureStorage.setItem("pin-hash", JSON.stringify(record));
};

export const isSavedPin = async (dependencies: Dependencies, pin: string): Promise<boolean> => {
  const stored = await dependencies.secureStorage.getItem("pin-hash");
  if (!stored) return false;
  const { salt, hash } = JSON.parse(stored) as PinRecord;
  return (await dependencies.pinHasher.hashPin(pin, salt)) === hash;
};

export const loadFailureCount = async ({ secureStorage }: Dependencies): Promise<number> =>
  Number(await secureStorage.getItem("pin-lockout"));

export const saveFailureCount = ({ secureStorage }: Dependencies, count: number): Promise<void> =>
  secureStorage.setItem("pin-lockout", String(count));

export const erasePin = async ({ secureStorage }: Dependencies): Promise<void> => {
  await Promise.all([
    secureStorage.removeItem("pin-hash"),
    secureStorage.removeItem("pin-lockout")
  ]);
};
