import { groupDetailsSchema, isLastAdmin } from "./group-rules";

const createMembers = (...roles) =>
  roles.map((role, index) => ({ userId: `user-${index}`, role, joinedAt: "" }));

describe("isLastAdmin", () => {
  it.each([
    [["admin", "member"], true],
    [["admin", "admin"], false],
    [["member", "admin"], false],
    [["admin"], false]
  ])("for the first of %j is %s", (roles, expected) => {
    expect(isLastAdmin(createMembers(...roles), "user-0")).toBe(expected);
  });
});

describe("groupDetailsSchema", () => {
  it("accepts a title of 60 emoji", () => {
    expect(groupDetailsSchema.isValidSync({ title: "😀".repeat(60) })).toBe(true);
  });

  it.each(["   ", "a".repeat(61)])("refuses the title %j", (title) => {
    expect(groupDetailsSchema.isValidSync({ title })).toBe(false);
  });
});
