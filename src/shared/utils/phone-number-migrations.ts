/**
 * Address books outlive numbering plans, and libphonenumber knows only the current ones. Each
 * rule rewrites an E.164 number from a superseded or alternative form to the current mobile form.
 */
const MIGRATIONS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  // Argentina: the 9 that marks a mobile number is not dialed inside the country.
  [/^\+54([1-3]\d{9})$/, "+549$1"],
  // Mexico, 2019: the prefixes 1, 01, 044 and 045 were removed.
  [/^\+52(?:1|01|04[45])(\d{10})$/, "+52$1"],
  // Brazil, 2012-2016: mobile numbers gained a 9 after the area code (group $01).
  [/^\+55(\d{2})([6-9]\d{7})$/, "+55$019$2"],
  // Benin, 2024: all numbers gained 01.
  [/^\+229(\d{8})$/, "+22901$1"],
  // Cameroon, 2014: mobile numbers gained 6.
  [/^\+237([5-9]\d{7})$/, "+2376$1"],
  // Mauritius, 2013: mobile numbers gained 5.
  [/^\+230([79]\d{6})$/, "+2305$1"],
  // Ivory Coast, 2021: mobile numbers gained the prefix of their carrier.
  [/^\+225([04-9][0-3]\d{6})$/, "+22501$1"],
  [/^\+225([04-9][4-6]\d{6})$/, "+22505$1"],
  [/^\+225([04-9][7-9]\d{6})$/, "+22507$1"],
  // Vietnam, 2018: three-digit mobile prefixes became two-digit prefixes.
  [/^\+8416([2-9]\d{7})$/, "+843$1"],
  [/^\+8412([068]\d{7})$/, "+847$1"],
  [/^\+84121(\d{7})$/, "+8479$1"],
  [/^\+84122(\d{7})$/, "+8477$1"],
  [/^\+8412([3-5]\d{7})$/, "+848$1"],
  [/^\+84127(\d{7})$/, "+8481$1"],
  [/^\+84129(\d{7})$/, "+8482$1"],
  [/^\+841(?:8(?=[68])|9(?=9))(\d{8})$/, "+845$1"]
];

export const migratePhoneNumber = (e164: string): string => {
  const migration = MIGRATIONS.find(([pattern]) => pattern.test(e164));
  return migration ? e164.replace(...migration) : e164;
};
