import { randomUUID } from "node:crypto";
import { expect, type Locator, type Page } from "@playwright/test";
import type { Account } from "./accounts";

export const createDirectChat = async (creator: Account, partner: Account): Promise<string> => {
  const { data } = await creator.api.post("/conversations", {
    kind: "direct",
    member_ids: [partner.id]
  });
  return data.id;
};

export const createGroupChat = async (
  creator: Account,
  title: string,
  members: Account[]
): Promise<string> => {
  const member_ids = members.map((member) => member.id);
  const { data } = await creator.api.post("/conversations", { kind: "group", title, member_ids });
  return data.id;
};

export const postMessage = async (
  sender: Account,
  conversationId: string,
  body: string,
  fields: object = {}
) => {
  const { data } = await sender.api.post("/messages", {
    conversation_id: conversationId,
    client_id: randomUUID(),
    body,
    ...fields
  });
  return data;
};

/** A row's accessible name is its title, then its unread count, preview and time. */
export const getChatRow = (page: Page, title: string): Locator =>
  page.getByRole("button", { name: `${title},` });

export const openChat = async (page: Page, title: string): Promise<void> => {
  await getChatRow(page, title).click();
  await expect(getChatRow(page, title)).toBeHidden();
};
