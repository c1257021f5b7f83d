import { createContacts, createDeviceContact } from "testing/contacts";
import { insertSectionTitles } from "./list-items";

it("puts each contact under the base letter of its name, and the rest under #", () => {
  const names = ["Éric", "Elena", "Иван", "42", "李", "Dan"];
  const items = insertSectionTitles(createContacts(names.map((name) => createDeviceContact(name))));
  expect(items.map((item) => (typeof item === "string" ? item : item.name)).join(" ")).toBe(
    "D Dan E Elena Éric И Иван # 42 李"
  );
});
