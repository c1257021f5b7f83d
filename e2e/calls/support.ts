import type { Locator, Page } from "@playwright/test";
import { createAccount, createDirectChat, postMessage, type Account } from "../support";

type InboundCounters = { framesDecoded: number; audioBytes: number };

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

/** Ana and Ben, with a direct chat that both of their lists show. */
export const createChatPartners = async (benName = "Ben") => {
  const [ana, ben] = await Promise.all([createAccount("Ana"), createAccount(benName)]);
  const conversationId = await createDirectChat(ana, ben);
  await postMessage(ben, conversationId, "Got a minute?");
  return { ana, ben, conversationId };
};

export const getCallScreen = (page: Page): Locator => page.getByRole("dialog", { name: "Call" });

/** Starts or joins a call from the account's API device, which sends no media. */
export const postCall = async (account: Account, conversationId: string, media = "audio") =>
  (await account.api.post("/calls", { conversation_id: conversationId, media })).data;

/** Makes the preview run the real mesh, and records its peer connections. */
export const enableMesh = (page: Page): Promise<unknown> =>
  page.addInitScript(() => {
    localStorage.setItem("preview.callTransport", "mesh");
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
  });

export const getInboundCounters = (page: Page): Promise<InboundCounters[]> =>
  page.evaluate(() =>
    Promise.all(
      window.peerConnections.map(async (connection) => {
        const counters = { framesDecoded: 0, audioBytes: 0 };
        (await connection.getStats()).forEach((stats) => {
          if (stats.type !== "inbound-rtp") return;
          if (stats.kind === "video") counters.framesDecoded += stats.framesDecoded ?? 0;
          else counters.audioBytes += stats.bytesReceived;
        });
        return counters;
      })
    )
  );
