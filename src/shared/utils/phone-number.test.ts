import {
  extractDigits,
  formatPhoneNumber,
  formatPhoneText,
  getPhoneRegion,
  normalizePhoneNumber
} from "./phone-number";

describe("normalizePhoneNumber", () => {
  it.each([
    ["direction marks", "+1 \u202d202 555 0123\u202c", "+12025550123"],
    ["an extension", "202-555-0123 x9", "+12025550123"],
    ["a dial pause", "2025550123,,44#", "+12025550123"],
    ["non-breaking separators", "(202)\u00a0555\u20110123", "+12025550123"],
    ["a trunk prefix in parentheses", "+44 (0)20 7946 0123", "+442079460123"],
    ["the 00 exit code of another region", "0044 20 7946 0123", "+442079460123"],
    ["Arabic-Indic digits", "+٤٤٢٠٧٩٤٦٠١٢٣", "+442079460123"],
    ["Devanagari digits", "+४४२०७९४६०१२३", "+442079460123"],
    ["Thai digits", "+๔๔๒๐๗๙๔๖๐๑๒๓", "+442079460123"],
    ["full-width characters", "＋４４２０７９４６０１２３", "+442079460123"],
    ["an unallocated range of possible length", "+44 7700 900123", "+447700900123"]
  ])("accepts %s", (_description, text, expected) => {
    expect(normalizePhoneNumber(text, ["US"])).toBe(expected);
  });

  it.each([
    ["AR", "11 5555-0123", "+5491155550123"],
    ["AR", "011 15 5555-0123", "+5491155550123"],
    ["US", "+52 1 55 5555 0123", "+525555550123"],
    ["MX", "044 55 5555 0123", "+525555550123"],
    ["BR", "(11) 8555-0123", "+5511985550123"],
    ["BJ", "97 12 34 56", "+2290197123456"],
    ["CM", "77 12 34 56", "+237677123456"],
    ["MU", "712 3456", "+23057123456"],
    ["CI", "08 12 34 56", "+2250708123456"],
    ["VN", "0162 555 0123", "+84325550123"],
    ["VN", "0121 555 0123", "+84795550123"],
    ["VN", "0188 555 0123", "+84585550123"]
  ])("converts the %s entry %s to the current mobile form", (region, text, expected) => {
    expect(normalizePhoneNumber(text, [region])).toBe(expected);
  });

  it("leaves a Brazilian landline unchanged", () => {
    expect(normalizePhoneNumber("(11) 3555-0123", ["BR"])).toBe("+551135550123");
  });

  it("uses the second region when the number is invalid in the first", () => {
    expect(normalizePhoneNumber("020 7946 0123", ["SG", "GB"])).toBe("+442079460123");
  });

  it("prefers the first region when the number is valid in both", () => {
    expect(normalizePhoneNumber("202 555 0123", ["US", "GB"])).toBe("+12025550123");
  });

  it("skips missing and unknown regions", () => {
    expect(normalizePhoneNumber("202 555 0123", [null, "419", "US"])).toBe("+12025550123");
  });

  it.each(["", "*123#", "911", "555-0123", "ask Ana"])("returns null for %j", (text) => {
    expect(normalizePhoneNumber(text, ["US"])).toBeNull();
  });
});

describe("getPhoneRegion", () => {
  it("returns the region of a number", () => {
    expect(getPhoneRegion("+442079460123")).toBe("GB");
  });

  it("returns undefined without a number", () => {
    expect(getPhoneRegion(null)).toBeUndefined();
  });
});

describe("formatPhoneNumber", () => {
  it("uses the national format inside the region", () => {
    expect(formatPhoneNumber("+12025550143", "US")).toBe("(202) 555-0143");
  });

  it("uses the international format outside the region", () => {
    expect(formatPhoneNumber("+33639980124", "US")).toBe("+33 6 39 98 01 24");
  });
});

describe("formatPhoneText", () => {
  it.each([
    ["2025550143", "(202) 555-0143"],
    ["202.555.0143 x9", "202.555.0143 x9"],
    ["911", "911"]
  ])("shows %s as %s", (text, expected) => {
    expect(formatPhoneText(text, "US")).toBe(expected);
  });
});

describe("extractDigits", () => {
  it("returns ASCII digits without punctuation", () => {
    expect(extractDigits("(٢٠٢) 555-0123")).toBe("2025550123");
  });
});
