import { createTodo } from "testing/calendar-items";
import { applyWrites, getChangedFields, type CalendarWrite } from "./calendar-write";

const savedAt = "2027-03-23T10:00:00Z";
const todo = createTodo();
const creation: CalendarWrite = { operation: "create", item: todo, savedAt };
const deletion: CalendarWrite = { operation: "delete", item: todo, savedAt };
const completion: CalendarWrite = {
  operation: "update",
  item: { ...todo, done: true },
  changedFields: ["done"],
  savedAt
};

test("getChangedFields names only the fields that differ", () => {
  expect(getChangedFields(todo, { ...todo, title: "Renew visa" })).toEqual(["title"]);
});

test("a create that the server already stored yields one item", () => {
  expect(applyWrites([todo], [creation])).toEqual([todo]);
});

test("an update keeps another phone's change to a different field", () => {
  const renamed = { ...todo, title: "Renew visa" };
  expect(applyWrites([renamed], [completion])).toEqual([{ ...renamed, done: true }]);
});

test("an update shows its item in a list that did not hold it", () => {
  expect(applyWrites([], [completion])).toEqual([completion.item]);
});

test("a delete hides the item", () => {
  expect(applyWrites([todo], [deletion])).toEqual([]);
});

test("a create after a delete restores the item", () => {
  expect(applyWrites([todo], [deletion, creation])).toEqual([todo]);
});
