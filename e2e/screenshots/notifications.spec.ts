import { withNotificationPermission } from "../account/support";
import { captureScreen, expect, getChatRow, test } from "../support";
import { createAcquaintances } from "../thread/thread-page";

test("the notification prompt", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const page = await openPhone(ana, withNotificationPermission("undetermined"));
  await expect(getChatRow(page, ben.name)).toBeVisible();
  await expect(page.getByRole("button", { name: "Turn on" })).toBeVisible();
  await captureScreen(page, "notification-prompt", { allLayouts: true });
});
