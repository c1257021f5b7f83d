import axios from "axios";
import { createSocketIoSocket } from "core/realtime/socket-io";
import type { Services } from "core/services";
import type { SignInResponse } from "shared/api/generated";
import type { Message } from "shared/api/models";
import { createAppStore, type AppStore } from "store/create-store";
import { messageAcknowledged } from "store/messages/actions";
import { sendMessage } from "store/messages/sending";
import { selectOutboxEntries } from "store/outbox/selectors";
import { attemptFailed, entryRetried } from "store/outbox/slice";
import { startSession } from "store/session/thunks";
import { createFakePlatformServices } from "testing/services/platform";
import { createEmail } from "../../support/accounts";

/** What the other features' listeners read at sign-in. None of it takes part in messaging. */
const IDLE_SERVICES = {
  addressBook: { getAccess: async () => "denied", addChangeListener: () => () => {} },
  appInfo: { version: "0", deviceName: "Fault test" },
  callTransport: { subscribe: () => () => {} },
  localAlerts: { getScheduled: async () => [] },
  locale: { getSettings: () => ({ region: "US", uses24HourClock: false, firstWeekday: 7 }) },
  screenPrivacy: { setEnabled: async () => {} },
  systemCalls: { subscribe: () => () => {} },
  systemDialogs: { isOpen: () => false }
};

/** The app's real store, outbox and socket client, without screens. */
export class Phone {
  readonly conversationIds: string[] = [];
  readonly acknowledgedMessages: Message[] = [];
  /** Messages that showed "Not sent" and so, by design, let later ones go first. */
  readonly failedClientIds = new Set<string>();
  private readonly services = createFakePlatformServices();
  store: AppStore;
  accountId = "";

  constructor(private readonly apiUrl: string) {
    this.store = this.createStore();
  }

  async signUp(name: string): Promise<void> {
    const account = { email: createEmail(name), password: "correct horse", display_name: name };
    const { data } = await axios.post<SignInResponse>(`${this.apiUrl}/dev/accounts`, account);
    this.accountId = data.profile.id;
    await this.store.start();
    await this.store.dispatch(startSession(data));
  }

  /** The body holds the message's index among this phone's messages. */
  sendNumberedMessage(index: number): Promise<void> {
    const conversationId = this.conversationIds[index % this.conversationIds.length] ?? "";
    return this.store.dispatch(sendMessage({ conversationId, body: String(index) }));
  }

  async restart(): Promise<void> {
    await this.store.dependencies.persistence.flush("outbox");
    this.store.stop();
    this.store = this.createStore();
    await this.store.start();
  }

  returnToForeground(): void {
    this.services.appState.setStatus("background");
    this.services.appState.setStatus("active");
  }

  retryFailedEntries(): void {
    const failed = this.getOutbox().filter(({ status }) => status === "failed");
    failed.forEach(({ id }) => this.store.dispatch(entryRetried(id)));
  }

  getOutbox() {
    return selectOutboxEntries(this.store.getState());
  }

  private createStore(): AppStore {
    const network = { apiUrl: this.apiUrl, createSocket: createSocketIoSocket };
    const services = { ...IDLE_SERVICES, ...this.services, ...network };
    const store = createAppStore(services as unknown as Services);
    store.startListening({
      actionCreator: messageAcknowledged,
      effect: ({ payload }) => void this.acknowledgedMessages.push(payload)
    });
    store.startListening({
      actionCreator: attemptFailed,
      effect: ({ payload: { id } }) => {
        const isFailed = this.getOutbox().find((entry) => entry.id === id)?.status === "failed";
        if (isFailed) this.failedClientIds.add(id);
      }
    });
    return store;
  }
}
