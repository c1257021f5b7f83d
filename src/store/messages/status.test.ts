import { getMessageStatus } from "./status";

it.each([
  [1, false, "read"],
  [2, false, "delivered"],
  [3, false, "sent"],
  [1, true, "sent"]
])("marks sequence %d with receipts_excluded %s as %s", (sequence, receipts_excluded, status) => {
  const watermarks = { read_sequence: 1, delivered_sequence: 2 };

  expect(getMessageStatus(watermarks, { sequence, receipts_excluded })).toBe(status);
});
