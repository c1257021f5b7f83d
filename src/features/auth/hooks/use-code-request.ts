import { useNavigation } from "@react-navigation/native";
import type { CodeRequest } from "core/navigation/routes/auth";
import { useApiClient } from "shared/api";
import { requestCode } from "shared/api/generated";

/** Returns a function that has a code emailed and then opens the screen that asks for it. */
export const useCodeRequest = (): ((request: CodeRequest) => Promise<void>) => {
  const client = useApiClient();
  const navigation = useNavigation();

  return async (request) => {
    const email = request.email.trim();
    await requestCode({ client, body: { email } });
    navigation.navigate("CodeEntry", { ...request, email });
  };
};
