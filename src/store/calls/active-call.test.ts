import { tapHandled } from "store/notifications/slice";
import { signOut } from "store/session/thunks";
import {
  buildFinishedCall,
  buildParticipant,
  CALL_ID,
  createCallContext,
  enterActiveCall,
  flushPromises,
  listEmitted,
  placeCall
} from "testing/calls";
import { CONNECTION_TIMEOUT_MS } from "./end-listeners";
import { selectCallStatus } from "./selectors";
import { flipCamera, setMuted } from "./thunks";

jest.useFakeTimers();

const createActiveContext = async (media: "audio" | "video" = "audio") => {
  const context = await createCallContext();
  await enterActiveCall(context, { media });
  return context;
};

describe("muting", () => {
  const createMutedContext = async () => {
    const context = await createActiveContext();
    await context.store.dispatch(setMuted(true));
    return context;
  };

  it("mutes the transport", async () => {
    const { services } = await createMutedContext();

    expect(services.callTransport.isMuted).toBe(true);
  });

  it("mutes the system's call", async () => {
    const { services } = await createMutedContext();

    expect(services.systemCalls.setMuted).toHaveBeenCalledWith(CALL_ID, true);
  });

  it("is published to the peers", async () => {
    const context = await createMutedContext();

    expect(listEmitted(context, "call:media").at(-1)).toMatchObject({ is_muted: true });
  });
});

describe("devices", () => {
  it("follows the mute button of the system's call screen", async () => {
    const { services } = await createActiveContext();

    services.systemCalls.emit({ type: "mute", callId: CALL_ID, isMuted: true });

    expect(services.callTransport.isMuted).toBe(true);
  });

  it("flips to the rear camera", async () => {
    const { store, services } = await createActiveContext("video");

    await store.dispatch(flipCamera());

    expect(services.callTransport.facing).toBe("environment");
  });

  it("reports the camera as off while the app is in the background", async () => {
    const context = await createActiveContext("video");

    context.services.appState.setStatus("background");

    expect(listEmitted(context, "call:media").at(-1)).toMatchObject({ is_camera_on: false });
  });

  it.each([
    [false, true],
    [true, false]
  ])("with headset %p, a video call's speaker is %p", async (hasHeadset, expected) => {
    const context = await createCallContext();
    context.services.callAudio.hasHeadset.mockResolvedValue(hasHeadset);

    await enterActiveCall(context, { media: "video" });

    expect(context.services.callAudio.setSpeakerOn).toHaveBeenLastCalledWith(expected);
  });

  it("falls back to an audio call when the camera is refused", async () => {
    const context = await createCallContext();
    context.services.mediaPermissions.request.mockImplementation(
      async (device) => device !== "camera"
    );

    await placeCall(context, { media: "video" });

    expect(context.http.getRequests("POST /calls")[0]?.body).toMatchObject({ media: "audio" });
    expect(context.toasts).toEqual(["Camera access is off, so you’re on audio only."]);
  });

  it("joins muted when the microphone is refused", async () => {
    const context = await createCallContext();
    context.services.mediaPermissions.request.mockResolvedValue(false);

    await enterActiveCall(context);

    expect(context.getSession()).toMatchObject({ phase: "joined", isMuted: true });
    expect(context.toasts).toEqual(["Microphone access is off, so you’re muted."]);
  });

  it("turns the camera control off when the camera fails to open", async () => {
    const context = await createCallContext();
    jest.spyOn(context.services.callTransport, "setCameraOn").mockRejectedValueOnce(new Error());

    await enterActiveCall(context, { media: "video" });

    expect(context.getSession()?.isCameraOn).toBe(false);
  });

  it("joins on audio when the video slots are taken", async () => {
    const context = await createCallContext();
    const participants = [
      buildParticipant("ben"),
      buildParticipant("ana", { has_video_slot: false })
    ];

    await enterActiveCall(context, { media: "video", participants });

    expect(context.services.callTransport.isCameraOn).toBe(false);
    expect(context.toasts).toEqual(["Video is limited to 8 people, so you’re on audio only."]);
  });
});

describe("the connection", () => {
  it("restarts ICE after a network change", async () => {
    const { services } = await createActiveContext();

    services.network.setOnline(true);

    expect(services.callTransport.iceRestartCount).toBe(1);
  });

  it("stays connected while only the server is unreachable", async () => {
    const { store, services } = await createActiveContext();

    services.network.setOnline(false);
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

    expect(selectCallStatus(store.getState())).toBe("connected");
  });

  it("drops the call when reconnecting times out", async () => {
    const { services, toasts } = await createActiveContext();

    services.callTransport.setPeerStatus("reconnecting");
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

    expect(toasts).toEqual([expect.stringContaining("Call dropped")]);
  });

  it("keeps the call when it reconnects in time", async () => {
    const { services, getSession } = await createActiveContext();
    services.callTransport.setPeerStatus("reconnecting");

    services.callTransport.setPeerStatus("connected");
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

    expect(getSession()?.phase).toBe("joined");
  });

  it("answers the server's ping", async () => {
    const context = await createActiveContext();

    context.services.socketServer.emit("call:ping", { call_id: CALL_ID, revision: 2 });

    expect(listEmitted(context, "call:pong")).toEqual([{ call_id: CALL_ID }]);
  });

  it("leaves a call that it is pinged for but no longer in", async () => {
    const { services, http } = await createCallContext();

    services.socketServer.emit("call:ping", { call_id: CALL_ID, revision: 2 });
    await flushPromises();

    expect(http.getRequests(`POST /calls/${CALL_ID}/leave`)).toHaveLength(1);
  });

  it("closes a call that ended while the phone was offline", async () => {
    const { services, http, getSession } = await createActiveContext();
    services.network.setOnline(false);
    http.on("GET /calls/live", () => ({ items: [] }));
    http.on(`GET /calls/${CALL_ID}`, () => buildFinishedCall("ended"));

    services.network.setOnline(true);
    await flushPromises();

    expect(getSession()).toBeNull();
  });
});

it("ends when the user is removed from the group", async () => {
  const { services, getSession } = await createActiveContext();

  services.socketServer.emit("conversation:removed", { conversation_id: "chat" });

  expect(getSession()).toBeNull();
});

it("releases the devices at sign-out", async () => {
  const { store, services } = await createActiveContext("video");

  await store.dispatch(signOut());

  expect(services.callTransport).toMatchObject({ room: null, isMuted: true, isCameraOn: false });
});

it("minimizes when a tapped notification opens a screen", async () => {
  const context = await createActiveContext();

  context.store.dispatch(tapHandled());

  expect(context.getSession()?.isMinimized).toBe(true);
});
