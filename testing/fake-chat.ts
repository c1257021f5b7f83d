import type { MessageCreate, ReceiptCreate } from "shared/api/generated";
import type { ConversationDetail, Message, MessagePage } from "shared/api/models";
import {
  createConversation,
  createConversationChanges,
  createMessage,
  createMessagePage,
  createProfile,
  type ConversationFields
} from "./chats";
import { createFakeHttp, HttpFailure } from "./fake-http";
import { createFakeServices } from "./services";
import { createTestStore, OWN_PROFILE } from "./store";

type Query = Record<string, string>;

/** The server's rules for one conversation, "chat", as the account "ana" sees it. */
export class FakeChat {
  messages: Message[] = [];
  revision = 0;
  lastReadSequence = 0;
  isMember = true;
  fields: ConversationFields = {};
  /** Receives each event. Replace it to drop, repeat or reorder them. */
  publish: (name: string, payload: unknown) => void = () => {};

  addMessage(fields: Partial<Message> = {}): Message {
    const message = this.storeMessage(fields);
    this.publish("message:new", message);
    return message;
  }

  addMessages(count: number): void {
    for (let index = 0; index < count; index += 1) this.addMessage();
  }

  changeMessage(sequence: number, changes: Partial<Message>): Message {
    const current = this.messages[sequence - 1];
    const message = createMessage({ ...current, ...changes, revision: ++this.revision });
    this.messages[sequence - 1] = message;
    this.publish("message:update", message);
    return message;
  }

  /** Stores the account's own message once per `client_id`. */
  acceptMessage({ client_id, body }: MessageCreate): { message: Message } {
    const existing = this.messages.find((message) => message.client_id === client_id);
    return { message: existing ?? this.storeMessage({ client_id, body, sender_id: "ana" }) };
  }

  markRead(sequence: number): void {
    if (sequence <= this.lastReadSequence) return;
    this.lastReadSequence = sequence;
    const { id, last_read_sequence, unread_count } = this.getConversation();
    this.publish("conversation:read", { conversation_id: id, last_read_sequence, unread_count });
  }

  getConversation(): ConversationDetail {
    if (!this.isMember) throw new HttpFailure(404, "not_found");
    const unread = this.messages
      .slice(this.lastReadSequence)
      .filter(({ sender_id, deleted }) => sender_id && sender_id !== "ana" && !deleted);
    return createConversation({
      profiles: this.getProfiles(),
      last_message: this.messages.at(-1) ?? null,
      revision: this.revision,
      last_read_sequence: this.lastReadSequence,
      unread_count: unread.length,
      ...this.fields
    });
  }

  getPage(query: Query): MessagePage {
    const { revision, joined_sequence } = this.getConversation();
    const limit = Number(query.limit);
    const visible = this.messages.slice(joined_sequence);
    const fields = { revision, joined_sequence, profiles: this.getProfiles() };
    if (query.changed_after) {
      const changes = visible
        .filter((message) => message.revision > Number(query.changed_after))
        .sort((first, second) => first.revision - second.revision);
      const next_cursor = changes.length > limit ? (changes[limit - 1]?.revision ?? null) : null;
      return createMessagePage(changes.slice(0, limit), { ...fields, next_cursor });
    }

    const [firstSequence, lastSequence] = this.getBounds(query, limit);
    const items = visible.filter(
      ({ sequence }) => sequence >= firstSequence && sequence <= lastSequence
    );
    return createMessagePage(query.after ? items : items.reverse(), {
      ...fields,
      has_older: firstSequence > joined_sequence + 1,
      has_newer: lastSequence < this.messages.length
    });
  }

  private getBounds({ before, after, around }: Query, limit: number): [number, number] {
    if (after) return [Number(after) + 1, Number(after) + limit];
    const aroundEnd = around ? Number(around) + limit / 2 : Infinity;
    const end = Math.min(before ? Number(before) - 1 : aroundEnd, this.messages.length);
    return [end - limit + 1, end];
  }

  private getProfiles() {
    return this.fields.profiles ?? [createProfile("ben", "Ben Okafor"), OWN_PROFILE];
  }

  private storeMessage(fields: Partial<Message>): Message {
    const sequence = this.messages.length + 1;
    const message = createMessage({ ...fields, sequence, revision: ++this.revision });
    this.messages.push(message);
    return message;
  }
}

type Options = {
  services?: ReturnType<typeof createFakeServices>;
  /** Receives each response after it is computed, and may delay it. */
  deliver?: <Response>(response: Response) => Response | Promise<Response>;
};

/** Lets the store's batching delays elapse. Needs Jest's fake timers. */
export const settleStore = (): Promise<void> => jest.advanceTimersByTimeAsync(2_000);

/** Starts a signed-in store that is connected to `chat`. Needs Jest's fake timers. */
export const createChatStore = async (chat: FakeChat, options: Options = {}) => {
  const { services = createFakeServices(), deliver = (response) => response } = options;
  const { socketServer } = services;
  const http = createFakeHttp();
  const listConversations = () => {
    if (!chat.isMember) return [];
    const { members: _members, ...conversation } = chat.getConversation();
    return [conversation];
  };

  http.on("POST /conversations/changes", ({ body }) =>
    deliver(createConversationChanges(listConversations(), body))
  );
  http.on("GET /conversations/chat", () => deliver(chat.getConversation()));
  http.on("GET /conversations/chat/messages", ({ query }) => deliver(chat.getPage(query)));
  http.on("GET /presence", () => ({ items: [], next_cursor: null }));
  http.on("PUT /devices/current", () => ({}));
  socketServer.on("message:send", (request: MessageCreate) => deliver(chat.acceptMessage(request)));
  socketServer.on("receipt:delivered", () => ({}));
  socketServer.on("receipt:read", ({ sequence }: ReceiptCreate) => {
    chat.markRead(sequence);
    return deliver({});
  });
  chat.publish = socketServer.emit;

  const context = await createTestStore({ services, http });
  await settleStore();
  return context;
};
