import VoipPush from "react-native-voip-push-notification";
import type { SystemCallEvent } from "core/services/calls/system-calls";
import callKeep, { emitCallKeepEvent } from "testing/fake-callkeep";
import { createIosSystemCalls } from "./ios-system-calls";

jest.mock("react-native-callkeep", () => jest.requireActual("testing/fake-callkeep"));
jest.mock("react-native-voip-push-notification", () => ({
  addEventListener: jest.fn(),
  registerVoipToken: jest.fn()
}));

const CALL = { callId: "id", title: "Ben", media: "video" } as const;
const PUSHED_CALL = { callUUID: "id", fromPushKit: "1", error: "" };

beforeEach(() => jest.clearAllMocks());

const createSubscribedCalls = () => {
  const calls = createIosSystemCalls();
  const events: SystemCallEvent[] = [];
  calls.subscribe((event) => events.push(event));
  return { calls, events };
};

it("listens for the early events before any other", () => {
  createIosSystemCalls();

  expect(callKeep.addEventListener.mock.calls[0]?.[0]).toBe("didLoadWithEvents");
});

it("delivers a push and an answer that preceded the subscription", () => {
  const calls = createIosSystemCalls();
  emitCallKeepEvent("didLoadWithEvents", [
    { name: "RNCallKeepDidDisplayIncomingCall", data: PUSHED_CALL },
    { name: "RNCallKeepPerformAnswerCallAction", data: { callUUID: "id" } }
  ]);
  const listener = jest.fn();

  calls.subscribe(listener);

  expect(listener.mock.calls.map(([event]) => event.type)).toEqual(["push", "answer"]);
});

it("names a pushed call instead of reporting it twice", () => {
  const { calls } = createSubscribedCalls();
  emitCallKeepEvent("didDisplayIncomingCall", PUSHED_CALL);

  calls.showIncoming(CALL);

  expect(callKeep.displayIncomingCall).not.toHaveBeenCalled();
  expect(callKeep.updateDisplay).toHaveBeenCalledWith("id", "Ben", "Kithline");
});

it("answers CallKit's call when the user accepts in the app", () => {
  const { calls } = createSubscribedCalls();
  calls.showIncoming(CALL);

  calls.start(CALL);

  expect(callKeep.answerIncomingCall).toHaveBeenCalledWith("id");
});

it("does nothing more for a call that was answered in CallKit", () => {
  const { calls } = createSubscribedCalls();
  calls.showIncoming(CALL);
  emitCallKeepEvent("answerCall", { callUUID: "id" });

  calls.start(CALL);

  expect(callKeep.answerIncomingCall).not.toHaveBeenCalled();
  expect(callKeep.startCall).not.toHaveBeenCalled();
});

it("starts a call of its own when Do Not Disturb filtered the incoming one", () => {
  const { calls } = createSubscribedCalls();
  calls.showIncoming(CALL);
  const failure = { error: "filtered", errorCode: "FilteredByDoNotDisturb" };
  emitCallKeepEvent("didDisplayIncomingCall", { ...PUSHED_CALL, ...failure });

  calls.start(CALL);

  expect(callKeep.startCall).toHaveBeenCalled();
});

it("reports a call that is not ringing as outgoing", () => {
  createSubscribedCalls().calls.start(CALL);

  expect(callKeep.startCall).toHaveBeenCalledWith("id", "Kithline", "Ben", "generic", true);
});

it("repeats a connection report that preceded the start action", () => {
  const { calls } = createSubscribedCalls();
  calls.start(CALL);
  calls.setConnected("id");

  emitCallKeepEvent("didReceiveStartCallAction", { callUUID: "id" });

  expect(callKeep.reportConnectedOutgoingCallWithUUID.mock.calls).toEqual([["id"], ["id"]]);
});

it("repeats an end report that preceded the start action", () => {
  const { calls } = createSubscribedCalls();
  calls.start(CALL);
  calls.end("id", "ended");

  emitCallKeepEvent("didReceiveStartCallAction", { callUUID: "id" });

  expect(callKeep.reportEndCallWithUUID).toHaveBeenCalledTimes(2);
});

it("reports nothing at the start action of an unanswered call", () => {
  createSubscribedCalls().calls.start(CALL);

  emitCallKeepEvent("didReceiveStartCallAction", { callUUID: "id" });

  expect(callKeep.reportConnectedOutgoingCallWithUUID).not.toHaveBeenCalled();
  expect(callKeep.reportEndCallWithUUID).not.toHaveBeenCalled();
});

it("tells CallKit that a call was answered elsewhere", () => {
  createSubscribedCalls().calls.end("id", "answered_elsewhere");

  expect(callKeep.reportEndCallWithUUID).toHaveBeenCalledWith("id", 4);
});

it("ends the call when CallKit resets", () => {
  const { calls, events } = createSubscribedCalls();
  calls.start(CALL);

  emitCallKeepEvent("didResetProvider");

  expect(events).toEqual([{ type: "end", callId: "id" }]);
});

it("mutes a call that the system puts on hold", () => {
  const { events } = createSubscribedCalls();

  emitCallKeepEvent("didToggleHoldCallAction", { callUUID: "id", hold: true });

  expect(events).toEqual([{ type: "mute", callId: "id", isMuted: true }]);
});

it("forwards the VoIP token once it is not empty", () => {
  const { events } = createSubscribedCalls();
  const emitToken = (VoipPush.addEventListener as jest.Mock).mock.calls[0][1];

  emitToken("");
  emitToken("token");

  expect(events).toEqual([{ type: "voip_token", token: "token" }]);
});
