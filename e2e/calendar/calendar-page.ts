import type { BrowserContextOptions, Locator, Page } from "@playwright/test";
import { DateTime } from "luxon";
import { expect, openTab, pressButton, type Account } from "../support";

export type OpenPhone = (account: Account, options: BrowserContextOptions) => Promise<Page>;

/** A zone in which it is between 9 and 10 in the morning, so that no test runs into midnight. */
const getMorningZone = (): string => {
  const offsetHours = ((9 - DateTime.utc().hour + 35) % 24) - 11;
  // The sign of these names is the opposite of the offset's.
  return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
};

export const MORNING = { timezoneId: getMorningZone() };

export const getTime = (dayOffset: number, hour = 0, minute = 0): DateTime =>
  DateTime.now()
    .setZone(MORNING.timezoneId)
    .startOf("day")
    .plus({ days: dayOffset, hours: hour, minutes: minute });

export const postMeeting = async (owner: Account, start: DateTime, fields: object) => {
  const times = { starts_at: start.toISO(), ends_at: start.plus({ minutes: 30 }).toISO() };
  return (await owner.api.post("/meetings", { ...times, ...fields })).data;
};

export const postTodo = async (owner: Account, title: string, dayOffset?: number, fields = {}) => {
  const due_date = dayOffset === undefined ? null : getTime(dayOffset).toISODate();
  return (await owner.api.post("/todos", { title, due_date, ...fields })).data;
};

/** `saved_at` makes the server accept a time that has passed, as from a phone that was offline. */
export const backdateFollowUps = async (owner: Account): Promise<void> => {
  const listPending = async (): Promise<{ id: string }[]> =>
    (await owner.api.get("/calendar/pending")).data.items;
  await expect.poll(listPending).not.toEqual([]);
  const dueAt = DateTime.now().minus({ minutes: 1 });
  const times = { due_at: dueAt.toISO(), saved_at: dueAt.minus({ hours: 1 }).toISO() };
  for (const { id } of await listPending()) await owner.api.patch(`/follow-ups/${id}`, times);
};

export const openCalendar = async (phone: Page | Promise<Page>): Promise<Page> => {
  const page = await phone;
  await openTab(page, "Calendar");
  await expect(page.getByRole("button", { name: "Next month" })).toBeVisible();
  return page;
};

export const getDay = (page: Page, dayOffset: number): Locator =>
  page.getByRole("button", {
    name: new RegExp(`${getTime(dayOffset).toFormat("cccc, MMMM d")}\\b`)
  });

/** Finds a button whose accessible name starts with `text`. */
export const getRow = (scope: Page | Locator, text: string): Locator =>
  scope.getByRole("button", { name: new RegExp(`^${text}`) });

export const chooseInDrawer = (page: Page, text: string): Promise<void> =>
  getRow(page.getByRole("dialog"), text).click();

export const openEditor = async (page: Page, kind: string, title?: string): Promise<void> => {
  await pressButton(page, "New");
  await chooseInDrawer(page, `New ${kind}`);
  if (title) await page.getByRole("textbox", { name: "Title" }).fill(title);
};

/** `field` is, for example, "Starts time". */
export const pickValue = async (page: Page, field: string, value: string): Promise<void> => {
  await getRow(page, `${field},`).click();
  await page.getByLabel(`${field} picker`).fill(value);
  await getRow(page, `${field},`).click();
};

export const getScheduledAlerts = (page: Page): Promise<{ title: string; body: string }[]> =>
  page.evaluate(() => JSON.parse(localStorage.getItem("preview:local-alerts") ?? "[]"));

export const getNotification = (page: Page, text: string): Locator =>
  page.getByRole("button", { name: `Notification: ${text}` });

/** Pass it as `prepare` to `openPhone`. */
export const denyNotifications = (page: Page): Promise<unknown> =>
  page.addInitScript(() => localStorage.setItem("preview:notification-permission", "denied"));

/** A 12-hour clock and weeks from Sunday, for the screens that mount afterwards. */
export const setUnitedStatesLocale = (page: Page): Promise<void> =>
  page.evaluate(() => {
    const locale = { region: "US", uses24HourClock: false, firstWeekday: 7 };
    Object.assign(Reflect.get(window, "deviceFake").locale, locale);
  });
