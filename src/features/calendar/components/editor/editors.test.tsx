import { act, fireEvent, screen } from "@testing-library/react-native";
import { createMeeting, createReminder, createTodo } from "testing/calendar-items";
import { advanceTime, renderWithCalendar } from "testing/calendar-screens";
import { getTimeAfter, setUpCalendarClock } from "testing/calendar-store";
import { createConversation } from "testing/chats";
import { fillField, pressButton } from "testing/interactions";
import { createFakeServices } from "testing/services";
import { MeetingEditor } from "./MeetingEditor";
import { ReminderEditor } from "./ReminderEditor";
import { TodoEditor } from "./TodoEditor";

setUpCalendarClock();

const meeting = createMeeting({ starts_at: getTimeAfter(60), ends_at: getTimeAfter(105) });

const pickValue = async (field: string, instant: string) => {
  await pressButton(new RegExp(`^${field},`));
  await fillField(`${field} picker`, instant);
};

const pressSave = async () => {
  await pressButton("Save");
  await advanceTime();
};

describe("MeetingEditor", () => {
  test("moving the start keeps the duration", async () => {
    const { getWrites } = await renderWithCalendar(<MeetingEditor initialItem={meeting} />);
    await pickValue("Starts time", getTimeAfter(300));
    await pressSave();
    expect(getWrites()).toMatchObject([
      { item: { ends_at: getTimeAfter(345) }, changedFields: ["starts_at", "ends_at"] }
    ]);
  });

  test("picking a date keeps the time of day", async () => {
    const { getWrites } = await renderWithCalendar(<MeetingEditor initialItem={meeting} />);
    await pickValue("Starts date", "2027-03-25T00:00:00");
    await pressSave();
    expect(getWrites()[0]?.item).toMatchObject({
      starts_at: new Date("2027-03-25T10:00").toISOString()
    });
  });

  test.each([
    [" \n ", "Enter a title."],
    ["😀".repeat(101), "Use 100 characters or fewer."]
  ])("an invalid title blocks the save (%#)", async (title, message) => {
    const { getWrites } = await renderWithCalendar(<MeetingEditor initialItem={meeting} />);
    await fillField("Title", title);
    await pressSave();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getWrites()).toEqual([]);
  });

  test("a title of 100 emoji is saved", async () => {
    const { getWrites } = await renderWithCalendar(<MeetingEditor initialItem={meeting} />);
    await fillField("Title", "😀".repeat(100));
    await pressSave();
    expect(getWrites()).toMatchObject([{ changedFields: ["title"] }]);
  });

  test("saving without a change sends nothing", async () => {
    const { getWrites } = await renderWithCalendar(<MeetingEditor initialItem={meeting} />);
    await pressSave();
    expect(getWrites()).toEqual([]);
  });

  test("an overlap with another meeting is a warning", async () => {
    const other = { ...meeting, id: "other", title: "Dentist" };
    await renderWithCalendar(<MeetingEditor initialItem={meeting} />, [meeting, other]);
    expect(screen.getByText(/Overlaps with “Dentist”/)).toBeOnTheScreen();
  });

  test("choosing another chat turns the invitation off", async () => {
    const conversations = ["Launch team", "Book club"].map((title) =>
      createConversation({ id: title, kind: "group", title })
    );
    const editor = <MeetingEditor initialItem={{ ...meeting, conversation_id: "Launch team" }} />;
    await renderWithCalendar(editor, [], { conversations });
    await act(async () => fireEvent.press(screen.getByRole("switch")));
    await pressButton(/^Linked chat/);
    await pressButton("Book club");
    await advanceTime();
    expect(screen.getByRole("switch")).not.toBeChecked();
  });

  test("a chat that the user has left can be unlinked", async () => {
    const editor = (
      <MeetingEditor initialItem={{ ...meeting, conversation_id: "left", shared: true }} isNew />
    );
    const { getWrites } = await renderWithCalendar(editor);
    await pressButton("Unlink chat");
    await pressSave();
    expect(getWrites()).toMatchObject([{ item: { conversation_id: null, shared: false } }]);
  });

  test("leaving an edited form asks first", async () => {
    await renderWithCalendar(<MeetingEditor initialItem={meeting} />);
    await fillField("Notes", "Bring the numbers");
    await pressButton("Back");
    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
});

describe("ReminderEditor", () => {
  const reminder = createReminder({ remind_at: getTimeAfter(30) });

  test("a time that passes while the form is open is refused", async () => {
    const { getWrites } = await renderWithCalendar(<ReminderEditor initialItem={reminder} isNew />);
    jest.setSystemTime(new Date(getTimeAfter(31)));
    await pressSave();
    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
    expect(getWrites()).toEqual([]);
  });

  test("a past reminder can be renamed", async () => {
    const past = { ...reminder, remind_at: getTimeAfter(-30) };
    const { getWrites } = await renderWithCalendar(<ReminderEditor initialItem={past} />);
    await fillField("Title", "Call Dad");
    await pressSave();
    expect(getWrites()).toMatchObject([{ changedFields: ["title"] }]);
  });

  test("the first save asks for permission to notify", async () => {
    const services = createFakeServices();
    services.push.state.permission = "undetermined";
    await renderWithCalendar(<ReminderEditor initialItem={reminder} isNew />, [], { services });
    await pressSave();
    expect(await services.localAlerts.getScheduled()).toHaveLength(1);
  });
});

describe("TodoEditor", () => {
  test("the due date can be removed", async () => {
    const todo = createTodo({ due_date: "2027-03-25" });
    const { getWrites } = await renderWithCalendar(<TodoEditor initialItem={todo} />);
    await pressButton("Remove due date");
    await pressSave();
    expect(getWrites()).toMatchObject([{ item: { due_date: null }, changedFields: ["due_date"] }]);
  });

  test("two presses of Save create one to-do", async () => {
    const { getWrites } = await renderWithCalendar(<TodoEditor initialItem={createTodo()} isNew />);
    const saveButton = screen.getByRole("button", { name: "Save" });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(getWrites()).toHaveLength(1);
  });
});
