import { planMatchRequest } from "./match-schedule";

const DAY_MS = 24 * 60 * 60 * 1000;
const NOW_MS = 100 * DAY_MS;

const createNumbers = (count: number) => Array.from({ length: count }, (_, index) => `+${index}`);

const planRequest = (input: Partial<Parameters<typeof planMatchRequest>[0]>) =>
  planMatchRequest({
    numbers: [],
    checkedAtByNumber: {},
    quota: null,
    nowMs: NOW_MS,
    recheckBeforeMs: NOW_MS - 1,
    ...input
  });

it("sends at most 1,000 numbers per request", () => {
  expect(planRequest({ numbers: createNumbers(2_500) })).toHaveLength(1_000);
});

it("sends new numbers before rechecks", () => {
  expect(planRequest({ numbers: ["+1", "+2"], checkedAtByNumber: { "+1": 1 } })).toEqual(["+2"]);
});

it("rechecks the oldest numbers first", () => {
  const checkedAtByNumber = { "+0": 30, "+1": 10, "+2": 20 };
  const quota = { remainingCount: 10_002, updatedAt: NOW_MS };
  expect(planRequest({ numbers: createNumbers(3), checkedAtByNumber, quota })).toEqual([
    "+1",
    "+2"
  ]);
});

it("does not recheck a number that was checked recently", () => {
  expect(planRequest({ numbers: ["+1"], checkedAtByNumber: { "+1": NOW_MS } })).toEqual([]);
});

it("rechecks a number whose check time is in the future", () => {
  const checkedAtByNumber = { "+1": NOW_MS + DAY_MS };
  expect(planRequest({ numbers: ["+1"], checkedAtByNumber })).toEqual(["+1"]);
});

it("does not spend the reserve on rechecks", () => {
  const quota = { remainingCount: 9_000, updatedAt: NOW_MS };
  expect(planRequest({ numbers: ["+1"], checkedAtByNumber: { "+1": 1 }, quota })).toEqual([]);
});

it("sends as many new numbers as the quota has refilled", () => {
  const quota = { remainingCount: 0, updatedAt: NOW_MS - DAY_MS / 2 };
  expect(planRequest({ numbers: createNumbers(1_000), quota })).toHaveLength(750);
});
