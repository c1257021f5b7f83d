import { useEffect, useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { darkTheme, fontFamily, radius, spacing } from "core/theme";
import type { AppStore } from "store/create-store";

const DISPLAY_DURATION_MS = 20_000;

type Mail = { email: string; code: string };

/** Shows the code that the mail stand-in received, after this page has asked for one. */
export const MailBanner = ({ store }: { store: AppStore }) => {
  const [mail, setMail] = useState<Mail>();

  useEffect(() => {
    const { instance } = store.dependencies.client;
    const interceptorId = instance.interceptors.response.use((response) => {
      if (response.config.url?.endsWith("/auth/code/request")) {
        const email: string = JSON.parse(response.config.data).email.trim().toLowerCase();
        void instance
          .get<{ items: Mail[] }>(`${store.dependencies.apiUrl}/dev/mail`, { params: { email } })
          .then(({ data }) => setMail(data.items[0]));
      }
      return response;
    });
    return () => instance.interceptors.response.eject(interceptorId);
  }, [store]);

  useEffect(
    () => store.subscribe(() => store.getState().session.accountId && setMail(undefined)),
    [store]
  );

  useEffect(() => {
    const timer = setTimeout(() => setMail(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [mail]);

  if (!mail) return null;
  return (
    <Pressable role="button" onPress={() => setMail(undefined)} style={styles.banner}>
      <Text style={styles.text}>Preview mail: your code is {mail.code}</Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: spacing.md,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: darkTheme.colors.surfaceStrong
  },
  text: { fontFamily: fontFamily.medium, fontSize: 13, color: darkTheme.colors.text }
});
