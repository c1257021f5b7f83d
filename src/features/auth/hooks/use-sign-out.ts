import { useDrawer } from "core/drawer";
import { formatCount } from "shared/utils/text";
import { showToast } from "shared/utils/toast";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectUnsentCount } from "store/outbox/selectors";
import { signOut } from "store/session/thunks";

const describeUnsentItems = (count: number) =>
  `${formatCount(count, "message or change hasn’t", "messages or changes haven’t")} been sent. ` +
  "You can retry after you sign in on this phone again.";

/** Signs out after a confirmation, which also warns about anything still in the outbox. */
export const useSignOut = (confirmation: {
  title: string;
  message: string;
}): (() => Promise<void>) => {
  const dispatch = useAppDispatch();
  const { confirm } = useDrawer();
  const unsentCount = useAppSelector(selectUnsentCount);

  return async () => {
    const warning = unsentCount > 0 ? `\n\n${describeUnsentItems(unsentCount)}` : "";
    const isConfirmed = await confirm({
      title: confirmation.title,
      message: confirmation.message + warning,
      confirmLabel: "Sign out",
      isDestructive: true
    });
    if (!isConfirmed) return;
    await dispatch(signOut()).catch(() =>
      showToast("Couldn’t sign out. Try again.", { tone: "error" })
    );
  };
};
