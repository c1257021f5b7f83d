import { useServices } from "core/services";
import { showToast } from "shared/utils/toast";
import { useAppSelector } from "store/hooks";
import { selectOwnProfile } from "store/session/selectors";

/** Where people download the app. */
const INVITE_URL = process.env.EXPO_PUBLIC_INVITE_URL;

export const useInvite = (): (() => void) => {
  const { sharing } = useServices();
  const email = useAppSelector((state) => selectOwnProfile(state)?.email);

  const text = [
    "Let’s talk on Kithline, the app for chats, calls and plans.",
    email && `You can find me there as ${email}`,
    INVITE_URL
  ]
    .filter(Boolean)
    .join("\n");

  return () => {
    sharing
      .shareText(text)
      .catch(() => showToast("Couldn’t open the share sheet. Try again.", { tone: "error" }));
  };
};
