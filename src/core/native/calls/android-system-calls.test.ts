import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { AppRegistry, AppState } from "react-native";
import InCallManager from "react-native-incall-manager";
import type { SystemCallEvent } from "core/services/calls/system-calls";
import callKeep, { emitCallKeepEvent } from "testing/fake-callkeep";
import { TASK_GRACE_PERIOD_MS } from "./android-call-tasks";
import { createAndroidSystemCalls } from "./android-system-calls";

jest.mock("react-native-callkeep", () => jest.requireActual("testing/fake-callkeep"));
jest.mock("react-native-incall-manager", () => ({
  startRingtone: jest.fn(),
  stopRingtone: jest.fn()
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  addNotificationResponseReceivedListener: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn()
}));
jest.useFakeTimers();

const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

const CALL = { callId: "id", title: "Ben", media: "audio" } as const;

beforeEach(async () => {
  // Lets the previous test's notification settle before its calls are cleared.
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllMocks();
});

const buildPush = (data: object) => ({ data: { dataString: JSON.stringify(data) } });

const createSubscribedCalls = () => {
  const calls = createAndroidSystemCalls();
  const events: SystemCallEvent[] = [];
  calls.subscribe((event) => events.push(event));
  const task = jest.mocked(TaskManager.defineTask).mock.calls[0]![1];
  return { calls, events, runTask: (data: object) => task({ data } as never) };
};

it("registers a self-managed account", () => {
  createAndroidSystemCalls();

  expect(callKeep.setup.mock.calls[0]).toMatchObject([{ android: { selfManaged: true } }]);
});

it("hands a call push to the listener without ringing", () => {
  const { events, runTask } = createSubscribedCalls();

  void runTask(buildPush({ type: "call", call_id: "id" }));

  expect(events).toEqual([{ type: "push", callId: "id" }]);
  expect(InCallManager.startRingtone).not.toHaveBeenCalled();
});

it("ignores a message push", async () => {
  const { events, runTask } = createSubscribedCalls();

  await runTask(buildPush({ type: "message" }));

  expect(events).toEqual([]);
});

describe("the task of a call push", () => {
  const runPushTask = () => {
    const { calls, runTask } = createSubscribedCalls();
    const onFinish = jest.fn();
    void runTask(buildPush({ type: "call", call_id: "id" })).then(onFinish);
    return { calls, onFinish };
  };

  it("keeps running during the call", async () => {
    const { onFinish } = runPushTask();

    await jest.advanceTimersByTimeAsync(TASK_GRACE_PERIOD_MS);

    expect(onFinish).not.toHaveBeenCalled();
  });

  it("finishes after the call has ended", async () => {
    const { calls, onFinish } = runPushTask();

    calls.end("id", "ended");
    await jest.advanceTimersByTimeAsync(TASK_GRACE_PERIOD_MS);

    expect(onFinish).toHaveBeenCalled();
  });
});

describe("the headless task that keeps timers running", () => {
  const runActiveCallTask = (): jest.Mock => {
    const onFinish = jest.fn();
    const provideTask = registerHeadlessTask.mock.lastCall![1];
    void provideTask()({ callUUID: "id" }).then(onFinish);
    return onFinish;
  };

  it("keeps running during the call", async () => {
    createSubscribedCalls().calls.start(CALL);

    const onFinish = runActiveCallTask();
    await jest.advanceTimersByTimeAsync(TASK_GRACE_PERIOD_MS);

    expect(onFinish).not.toHaveBeenCalled();
  });

  it("finishes after the call has ended", async () => {
    const { calls } = createSubscribedCalls();
    calls.start(CALL);
    const onFinish = runActiveCallTask();

    calls.end("id", "ended");
    await jest.advanceTimersByTimeAsync(TASK_GRACE_PERIOD_MS);

    expect(onFinish).toHaveBeenCalled();
  });

  it("finishes at once when the call ended before the task started", async () => {
    const { calls } = createSubscribedCalls();
    calls.start(CALL);
    calls.end("id", "ended");

    const onFinish = runActiveCallTask();
    await jest.advanceTimersByTimeAsync(0);

    expect(onFinish).toHaveBeenCalled();
  });
});

it("plays the ringtone for an incoming call", () => {
  createSubscribedCalls().calls.showIncoming(CALL);

  expect(InCallManager.startRingtone).toHaveBeenCalled();
});

it("posts a notification for an incoming call", async () => {
  createSubscribedCalls().calls.showIncoming(CALL);
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: "id", content: { title: "Ben", body: "Incoming audio call" } }]
  ]);
});

it.each([
  ["answer", "answer"],
  ["decline", "end"]
])("turns the notification's %p action into the event %p", (actionIdentifier, type) => {
  const { events, runTask } = createSubscribedCalls();

  void runTask({ actionIdentifier, notification: { request: { identifier: "id" } } });

  expect(events).toEqual([{ type, callId: "id" }]);
});

it("dismisses the notification after it was posted when the call ends at once", async () => {
  const { calls } = createSubscribedCalls();
  calls.showIncoming(CALL);

  calls.end("id", "unanswered");
  await jest.advanceTimersByTimeAsync(0);

  const [postOrder] = jest.mocked(Notifications.scheduleNotificationAsync).mock.invocationCallOrder;
  const [dismissOrder] = jest.mocked(Notifications.dismissNotificationAsync).mock
    .invocationCallOrder;
  expect(dismissOrder).toBeGreaterThan(postOrder!);
});

it("renews the foreground service when the app becomes visible during a call", () => {
  createSubscribedCalls().calls.setConnected("id");
  const handleAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  handleAppState("active");

  expect(callKeep.setCurrentCallActive).toHaveBeenCalledTimes(2);
});

it("stops the ringtone on answer", () => {
  const { calls } = createSubscribedCalls();
  calls.showIncoming(CALL);

  calls.start(CALL);

  expect(InCallManager.stopRingtone).toHaveBeenCalled();
});

it("activates the connection on answer", () => {
  const { calls } = createSubscribedCalls();
  calls.showIncoming(CALL);

  calls.start(CALL);

  expect(callKeep.setCurrentCallActive).toHaveBeenCalledWith("id");
});

describe("a connection that Telecom creates late", () => {
  const emitCreation = (eventName: "showIncomingCallUi" | "didReceiveStartCallAction") => {
    jest.clearAllMocks();
    emitCallKeepEvent(eventName, { callUUID: "id" });
  };

  it("is answered when the incoming call was answered", () => {
    const { calls } = createSubscribedCalls();
    calls.showIncoming(CALL);
    calls.start(CALL);

    emitCreation("showIncomingCallUi");

    expect(callKeep.answerIncomingCall).toHaveBeenCalledWith("id");
  });

  it("is ended when the incoming call was cancelled", () => {
    const { calls } = createSubscribedCalls();
    calls.showIncoming(CALL);
    calls.end("id", "unanswered");

    emitCreation("showIncomingCallUi");

    expect(callKeep.reportEndCallWithUUID).toHaveBeenCalledWith("id", expect.any(Number));
  });

  it("is left ringing while the incoming call is unanswered", () => {
    createSubscribedCalls().calls.showIncoming(CALL);

    emitCreation("showIncomingCallUi");

    expect(callKeep.answerIncomingCall).not.toHaveBeenCalled();
    expect(callKeep.reportEndCallWithUUID).not.toHaveBeenCalled();
  });

  it("is activated when the outgoing call has connected", () => {
    const { calls } = createSubscribedCalls();
    calls.start(CALL);
    calls.setConnected("id");

    emitCreation("didReceiveStartCallAction");

    expect(callKeep.setCurrentCallActive).toHaveBeenCalledWith("id");
  });

  it("is ended when the outgoing call has ended", () => {
    const { calls } = createSubscribedCalls();
    calls.start(CALL);
    calls.end("id", "ended");

    emitCreation("didReceiveStartCallAction");

    expect(callKeep.reportEndCallWithUUID).toHaveBeenCalledWith("id", expect.any(Number));
  });
});
