import { getTextDirection, isEmojiOnly } from "./text-appearance";

describe("getTextDirection", () => {
  it.each([
    ["ok! نور", "ltr"],
    ["نور ok!", "rtl"],
    ["10:30 שלום", "rtl"],
    ["😀 123", "ltr"]
  ])("reads %j as %s", (text, expected) => {
    expect(getTextDirection(text)).toBe(expected);
  });
});

describe("isEmojiOnly", () => {
  it.each([
    ["👍", true],
    ["👩‍🚀❤️🇫🇷", true],
    ["👍👍👍👍", false],
    ["a👍", false],
    ["12", false],
    ["", false]
  ])("returns for %j: %s", (text, expected) => {
    expect(isEmojiOnly(text)).toBe(expected);
  });
});
