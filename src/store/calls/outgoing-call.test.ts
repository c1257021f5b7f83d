import {
  ACTIVE,
  buildCall,
  buildFinishedCall,
  buildJoinedCall,
  CALL_ID,
  createCallContext,
  flushPromises,
  OUTGOING,
  placeCall
} from "testing/calls";
import { failWith } from "testing/fake-http";
import { selectCallStatus } from "./selectors";
import { hangUp, startCall } from "./thunks";

jest.useFakeTimers();

const LEAVE_ROUTE = `POST /calls/${CALL_ID}/leave`;

it("plays the ringback tone while the callee is being rung", async () => {
  const context = await createCallContext();

  await placeCall(context);

  expect(selectCallStatus(context.store.getState())).toBe("ringing");
  expect(context.services.callAudio.setRingbackOn).toHaveBeenLastCalledWith(true);
});

describe("when the callee accepts", () => {
  const createAcceptedContext = async () => {
    const context = await createCallContext();
    await placeCall(context);
    context.services.socketServer.emit("call:state", buildCall(ACTIVE));
    return context;
  };

  it("has the status connected", async () => {
    const { store } = await createAcceptedContext();

    expect(selectCallStatus(store.getState())).toBe("connected");
  });

  it("stops the ringback tone", async () => {
    const { services } = await createAcceptedContext();

    expect(services.callAudio.setRingbackOn).toHaveBeenLastCalledWith(false);
  });

  it("reports the connection to the system", async () => {
    const { services } = await createAcceptedContext();

    expect(services.systemCalls.setConnected).toHaveBeenCalledWith(CALL_ID);
  });
});

it.each([
  ["declined", "Call declined"],
  ["missed", "No answer"],
  ["ended", "Call ended"]
] as const)("closes a %s call with the toast %p", async (state, expected) => {
  const context = await createCallContext();
  await placeCall(context);

  context.services.socketServer.emit("call:state", buildFinishedCall(state));

  expect(context.getSession()).toBeNull();
  expect(context.toasts).toEqual([expected]);
});

it("does not report a call to a busy callee to the system", async () => {
  const context = await createCallContext();

  await placeCall(context, { ...buildFinishedCall("missed"), is_callee_busy: true });

  expect(context.toasts).toEqual(["Ben Ito is on another call"]);
  expect(context.services.systemCalls.start).not.toHaveBeenCalled();
});

describe("hanging up", () => {
  const createEndedContext = async () => {
    const context = await createCallContext();
    await placeCall(context, { media: "video" });
    context.store.dispatch(hangUp());
    await flushPromises();
    return context;
  };

  it("releases the devices", async () => {
    const { services } = await createEndedContext();

    expect(services.callTransport).toMatchObject({ room: null, isCameraOn: false });
  });

  it("ends the system's call", async () => {
    const { services } = await createEndedContext();

    expect(services.systemCalls.end).toHaveBeenCalledWith(CALL_ID, "ended");
  });

  it("sends the leave request", async () => {
    const { http } = await createEndedContext();

    expect(http.getRequests(LEAVE_ROUTE)).toHaveLength(1);
  });
});

it("cancels a call that the server created after the user had hung up", async () => {
  const { store, http, services } = await createCallContext();
  http.on("POST /calls", () => {
    store.dispatch(hangUp());
    return buildJoinedCall(OUTGOING);
  });

  store.dispatch(startCall({ conversationId: "chat", media: "audio" }));
  await flushPromises();

  expect(http.getRequests(LEAVE_ROUTE)).toHaveLength(1);
  expect(services.callTransport.room).toBeNull();
});

it("does not ring for the peer's call while calling that peer", async () => {
  const { store, http, services } = await createCallContext();
  http.on("POST /calls", () => {
    services.socketServer.emit("call:ring", buildCall());
    return buildJoinedCall(ACTIVE);
  });

  store.dispatch(startCall({ conversationId: "chat", media: "audio" }));
  await flushPromises();

  expect(services.systemCalls.showIncoming).not.toHaveBeenCalled();
  expect(selectCallStatus(store.getState())).toBe("connected");
});

it("turns the camera off when the call is full", async () => {
  const { store, http, services } = await createCallContext();
  http.on("POST /calls", failWith(409, "call_full"));

  store.dispatch(startCall({ conversationId: "chat", media: "video" }));
  await flushPromises();

  expect(selectCallStatus(store.getState())).toBe("full");
  expect(services.callTransport.isCameraOn).toBe(false);
});

it("closes the call and explains when the server is unreachable", async () => {
  const context = await createCallContext();

  context.store.dispatch(startCall({ conversationId: "chat", media: "audio" }));
  await flushPromises();

  expect(context.getSession()).toBeNull();
  expect(context.toasts).toEqual([expect.stringContaining("Can't reach server")]);
});

it("refuses a second call in another chat", async () => {
  const context = await createCallContext();
  await placeCall(context);

  context.store.dispatch(startCall({ conversationId: "other-chat", media: "audio" }));

  expect(context.getSession()?.conversationId).toBe("chat");
  expect(context.toasts).toEqual(["Hang up your current call first."]);
});
