import { tapHandled } from "store/notifications/slice";
import {
  ACTIVE,
  buildCall,
  buildFinishedCall,
  buildJoinedCall,
  CALL_ID,
  createCallContext,
  flushPromises,
  listEmitted,
  receiveRing
} from "testing/calls";
import { answerCall, hangUp } from "./thunks";

jest.useFakeTimers();

const CALL_ROUTE = `GET /calls/${CALL_ID}`;

it("rings with the caller's name before the conversation has loaded", async () => {
  const context = await createCallContext();

  receiveRing(context);

  const expected = { callId: CALL_ID, title: "Ben Ito", media: "audio" };
  expect(context.services.systemCalls.showIncoming).toHaveBeenCalledWith(expected);
});

it("opens no device while it rings", async () => {
  const context = await createCallContext();

  receiveRing(context, { media: "video" });
  await flushPromises();

  expect(context.services.callTransport).toMatchObject({ isMuted: true, isCameraOn: false });
});

it("sends the decline to the server", async () => {
  const context = await createCallContext();
  receiveRing(context);

  context.store.dispatch(hangUp());
  await flushPromises();

  expect(listEmitted(context, "call:decline")).toEqual([{ call_id: CALL_ID }]);
});

it("accepts again when the socket drops before the acknowledgement", async () => {
  const context = await createCallContext();
  const { network, socketServer } = context.services;
  receiveRing(context);
  socketServer.on("call:accept", () => undefined);
  context.store.dispatch(answerCall("audio"));
  socketServer.on("call:accept", () => buildJoinedCall(ACTIVE));

  network.setOnline(false);
  network.setOnline(true);
  await flushPromises();

  expect(context.getSession()?.phase).toBe("joined");
});

it("does not ring again for a call that it has declined", async () => {
  const context = await createCallContext();
  receiveRing(context);
  context.store.dispatch(hangUp());

  context.services.socketServer.emit("call:state", buildCall({ revision: 2 }));

  expect(context.getSession()).toBeNull();
});

it.each([
  [44_999, []],
  [45_000, [[CALL_ID, "unanswered"]]]
])("after ringing offline for %i ms, has ended %j", async (elapsedMs, expectedEnds) => {
  const context = await createCallContext();
  receiveRing(context);
  context.services.network.setOnline(false);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(context.services.systemCalls.end.mock.calls).toEqual(expectedEnds);
});

it("stops ringing when another phone of the account accepts", async () => {
  const context = await createCallContext();
  receiveRing(context);

  context.services.socketServer.emit("call:state", buildCall(ACTIVE));

  expect(context.services.systemCalls.end).toHaveBeenCalledWith(CALL_ID, "answered_elsewhere");
});

it("does not ring when the ring event arrives after the call's end", async () => {
  const context = await createCallContext();
  context.services.socketServer.emit("call:state", buildFinishedCall("missed"));

  receiveRing(context);

  expect(context.getSession()).toBeNull();
});

it("rings for a call that it finds after reconnecting", async () => {
  const context = await createCallContext();
  context.services.network.setOnline(false);
  context.http.on("GET /calls/live", () => ({ items: [buildCall()] }));

  context.services.network.setOnline(true);
  await flushPromises();

  expect(context.getSession()?.phase).toBe("incoming");
});

describe("a call push", () => {
  it("rings while the call is ringing", async () => {
    const { http, services, getSession } = await createCallContext();
    http.on(CALL_ROUTE, () => buildCall());

    services.push.open({
      id: "1",
      title: null,
      body: null,
      data: { type: "call", call_id: CALL_ID }
    });
    await flushPromises();

    expect(getSession()?.phase).toBe("incoming");
  });

  it("does not ring after the call has ended", async () => {
    const { http, services } = await createCallContext();
    http.on(CALL_ROUTE, () => buildFinishedCall("missed"));

    services.systemCalls.emit({ type: "push", callId: CALL_ID });
    await flushPromises();

    expect(services.systemCalls.showIncoming).not.toHaveBeenCalled();
    expect(services.systemCalls.end).toHaveBeenCalledWith(CALL_ID, "unanswered");
  });

  it("is ended when nobody is signed in", async () => {
    const { services } = await createCallContext({ isSignedIn: false });

    services.systemCalls.emit({ type: "push", callId: CALL_ID });
    await flushPromises();

    expect(services.systemCalls.end).toHaveBeenCalledWith(CALL_ID, "unanswered");
  });
});

describe("the system's call screen at a cold start", () => {
  const createDisconnectedContext = async () => {
    const context = await createCallContext();
    context.services.network.setOnline(false);
    context.http.on(CALL_ROUTE, () => buildCall());
    context.services.socketServer.on("call:accept", () => buildJoinedCall(ACTIVE));
    return context;
  };

  it("answers once the socket connects", async () => {
    const context = await createDisconnectedContext();
    context.services.systemCalls.emit({ type: "answer", callId: CALL_ID });
    await flushPromises();

    context.services.network.setOnline(true);
    await flushPromises();

    expect(context.getSession()?.phase).toBe("joined");
  });

  it("declines once the socket connects", async () => {
    const context = await createDisconnectedContext();
    context.services.systemCalls.emit({ type: "end", callId: CALL_ID });

    context.services.network.setOnline(true);
    await flushPromises();

    expect(listEmitted(context, "call:decline")).toEqual([{ call_id: CALL_ID }]);
  });
});

it("registers the VoIP token with the server", async () => {
  const { http, services } = await createCallContext();

  services.systemCalls.emit({ type: "voip_token", token: "voip" });
  await flushPromises();

  const bodies = http.getRequests("PUT /devices/current").map(({ body }) => body);
  expect(bodies).toContainEqual({ platform: "ios", voip_token: "voip" });
});

it("stays on screen when a tapped notification opens a screen", async () => {
  const context = await createCallContext();
  receiveRing(context);

  context.store.dispatch(tapHandled());

  expect(context.getSession()?.isMinimized).toBe(false);
});
