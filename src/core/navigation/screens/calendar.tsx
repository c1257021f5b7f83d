import { CalendarItemPage } from "features/calendar/pages/CalendarItemPage";
import { MeetingEditorPage } from "features/calendar/pages/MeetingEditorPage";
import { NewReminderPage } from "features/calendar/pages/NewReminderPage";
import { NewTodoPage } from "features/calendar/pages/NewTodoPage";
import { Stack } from "../stack";

export const calendarScreens = (
  <Stack.Group>
    <Stack.Screen name="CalendarItem" component={CalendarItemPage} />
    <Stack.Screen name="MeetingEditor" component={MeetingEditorPage} />
    <Stack.Screen name="NewReminder" component={NewReminderPage} />
    <Stack.Screen name="NewTodo" component={NewTodoPage} />
  </Stack.Group>
);
