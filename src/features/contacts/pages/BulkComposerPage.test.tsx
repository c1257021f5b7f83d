import { screen } from "@testing-library/react-native";
import { createDeviceContact } from "testing/contacts";
import { createContactsStore, createHolder } from "testing/contacts-store";
import { failWithNetworkError, type FakeHttp } from "testing/fake-http";
import { fillField, pressButton } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { BulkComposerPage } from "./BulkComposerPage";

/** Every request fails, as it would on a lost connection. */
const renderComposer = async (recipientCount: number) => {
  const numbers = Array.from({ length: recipientCount }, (_, index) => `+1202555${1_000 + index}`);
  const contacts = numbers.map((number, index) => createDeviceContact(`P${index}`, number));
  const holders = Object.fromEntries(
    numbers.map((number, index) => [number, createHolder(`P${index}`)])
  );
  const context = await createContactsStore({ contacts, holders });
  context.http.on("POST /bulk", failWithNetworkError);
  const contactKeys = contacts.map(({ id }) => `device:${id}`);
  const props = createPageProps("BulkComposer", { contactKeys });
  return renderWithProviders(<BulkComposerPage {...props} />, { context });
};

const sendText = async (text: string) => {
  await fillField("Message", text);
  await pressButton(/^Send to/);
};

const getSentBatches = (http: FakeHttp) =>
  http.getRequests("POST /bulk").map(({ body }) => body as { client_id: string });

it("keeps the text and the recipients after a failed send", async () => {
  await renderComposer(2);
  await sendText("Meeting moved");
  expect(await screen.findByRole("alert")).toHaveTextContent(/reach server/);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Meeting moved");
  expect(screen.getByText("2 recipients")).toBeOnTheScreen();
});

it("retries with the same client_id", async () => {
  const { http } = await renderComposer(2);
  await sendText("Meeting moved");
  await pressButton(/^Send to/);
  const [first, second] = getSentBatches(http);
  expect(second).toEqual(first);
  expect(second?.client_id).toBeDefined();
});

it("uses a new client_id when the text was changed after a failure", async () => {
  const { http } = await renderComposer(2);
  await sendText("Meeting moved");
  await sendText("Meeting cancelled");
  expect(new Set(getSentBatches(http).map(({ client_id }) => client_id)).size).toBe(2);
});

it("does not send to a recipient who was removed", async () => {
  const { http } = await renderComposer(2);
  await pressButton("Remove P0");
  await sendText("Meeting moved");
  expect(getSentBatches(http)).toMatchObject([{ recipient_ids: ["user-P1"] }]);
});

it.each([
  ["only whitespace", " \n", "Write a message to send."],
  ["1,001 characters", "😀".repeat(1_001), "Use 1,000 characters or fewer."]
])("refuses %s", async (_description, text, expectedError) => {
  await renderComposer(1);
  await sendText(text);
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it("cannot send to more than 50 recipients", async () => {
  await renderComposer(51);
  expect(screen.getByText(/Remove 1 to send it/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send to 51" })).toBeDisabled();
});
