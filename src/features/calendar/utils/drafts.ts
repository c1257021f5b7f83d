import { DateTime } from "luxon";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { v4 as createUuid } from "uuid";
import type { Message } from "shared/api/models";
import { countCodePoints } from "shared/utils/text";
import type { FollowUp, Meeting, Reminder, Todo } from "store/calendar/items";
import { formatInstant, type Day } from "./days";
import { getDefaultTime } from "./default-times";
import { MAX_TITLE_LENGTH } from "./validation";

export const DEFAULT_REMIND_MINUTES = 15;
const DEFAULT_DURATION = { minutes: 30 };

type SourceMessage = Pick<Message, "id" | "conversation_id" | "sequence" | "body">;

/** Returns the text on one line, cut between graphemes to fit a title. */
export const createTitle = (text: string): string => {
  const line = text.replace(/\s+/g, " ").trim() || "Photo";
  if (countCodePoints(line) <= MAX_TITLE_LENGTH) return line;
  let title = "";
  for (const grapheme of splitGraphemes(line)) {
    if (countCodePoints(title + grapheme) >= MAX_TITLE_LENGTH) break;
    title += grapheme;
  }
  return `${title.trimEnd()}…`;
};

const createSourcedFields = (ownerId: string, source?: SourceMessage) => ({
  id: createUuid(),
  owner_id: ownerId,
  title: source ? createTitle(source.body) : "",
  source_message_id: source?.id ?? null,
  source_conversation_id: source?.conversation_id ?? null,
  source_sequence: source?.sequence ?? null
});

export const createMeetingDraft = (
  ownerId: string,
  day?: Day,
  conversationId?: string
): Meeting => {
  const start = getDefaultTime(day, DateTime.now());
  return {
    kind: "meeting",
    id: createUuid(),
    owner_id: ownerId,
    title: "",
    starts_at: formatInstant(start),
    ends_at: formatInstant(start.plus(DEFAULT_DURATION)),
    location: null,
    notes: null,
    conversation_id: conversationId ?? null,
    remind_minutes: DEFAULT_REMIND_MINUTES,
    shared: false,
    response: "going"
  };
};

export const createReminderDraft = (
  ownerId: string,
  time: DateTime,
  source?: SourceMessage
): Reminder => ({
  ...createSourcedFields(ownerId, source),
  kind: "reminder",
  remind_at: formatInstant(time),
  fired: false
});

export const createTodoDraft = (
  ownerId: string,
  day: Day | null,
  source?: SourceMessage
): Todo => ({
  ...createSourcedFields(ownerId, source),
  kind: "todo",
  due_date: day,
  done: false,
  done_at: null,
  created_at: formatInstant(DateTime.now())
});

export const createMessageFollowUpDraft = (message: SourceMessage, time: DateTime): FollowUp => ({
  kind: "follow_up",
  id: createUuid(),
  title: createTitle(message.body),
  due_at: formatInstant(time),
  message_id: message.id,
  bulk_batch_id: null,
  threads: [
    {
      conversation_id: message.conversation_id,
      message_id: message.id,
      sequence: message.sequence,
      replied: false
    }
  ]
});

/** The server fills in `threads`. */
export const createBulkFollowUpDraft = (
  batchId: string,
  body: string,
  time: DateTime
): FollowUp => ({
  kind: "follow_up",
  id: createUuid(),
  title: createTitle(body),
  due_at: formatInstant(time),
  message_id: null,
  bulk_batch_id: batchId,
  threads: []
});
