import { useEffect, useState, useSyncExternalStore } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { darkTheme, fontFamily, radius, spacing } from "core/theme";
import { presentationChanges, pushFake } from "./push-fake";

const DISPLAY_DURATION_MS = 5_000;

const subscribeToVisibility = (listener: () => void) => {
  document.addEventListener("visibilitychange", listener);
  return () => document.removeEventListener("visibilitychange", listener);
};

/** Draws the newest notification as the system would. It stays while the page is hidden. */
export const PushBanner = () => {
  const notification = useSyncExternalStore(presentationChanges.subscribe, () =>
    pushFake.presented.find(({ id }) => id === pushFake.log.at(-1)?.id)
  );
  const isForeground = useSyncExternalStore(
    subscribeToVisibility,
    () => document.visibilityState === "visible"
  );
  const [expiredNotification, setExpiredNotification] = useState<typeof notification>();

  useEffect(() => {
    if (!notification || !isForeground) return;
    const timer = setTimeout(() => setExpiredNotification(notification), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, isForeground]);

  // In automated tests a foreground banner would cover the controls under test.
  const isSuppressed = isForeground && navigator.webdriver;
  if (!notification || notification === expiredNotification || isSuppressed) return null;

  const { title, body } = notification;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${title}: ${body}`}
      onPress={() => pushFake.open(notification)}
      style={styles.banner}
    >
      <Text numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text numberOfLines={2} style={styles.body}>
        {body}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: spacing.md,
    right: spacing.md,
    left: spacing.md,
    gap: spacing.xxs,
    padding: spacing.xl,
    borderRadius: radius.drawer,
    backgroundColor: darkTheme.colors.surfaceStrong
  },
  title: { fontFamily: fontFamily.semibold, fontSize: 14, color: darkTheme.colors.text },
  body: { fontFamily: fontFamily.regular, fontSize: 14, color: darkTheme.colors.textSecondary }
});
