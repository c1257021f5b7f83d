import type { MediaDevice } from "core/services/calls/media-permissions";
import { getCall, leaveCall, listLiveCalls, type CallPublic } from "shared/api/generated";
import { getErrorCode } from "shared/api";
import { profilesReceived } from "../profiles/slice";
import { selectAccountId } from "../session/selectors";
import { toastRequested } from "../toast";
import type { AppThunk } from "../types";
import { explainRefusal, NOTICES } from "./notices";
import { selectCallSession, selectHasVideoSlot, selectLiveCalls } from "./selectors";
import {
  callAnswered,
  callPlaced,
  callReceived,
  callRemoved,
  sessionChanged,
  sessionEnded
} from "./slice";
import type { CallMedia } from "./types";

export const receiveCall =
  (call: CallPublic): AppThunk<void> =>
  (dispatch) => {
    dispatch(profilesReceived(call.profiles));
    dispatch(callReceived(call));
  };

/** A failure leaves the last known state, which the next event or catch-up replaces. */
export const refreshCall =
  (callId: string): AppThunk =>
  async (dispatch, _getState, { client }) => {
    try {
      dispatch(receiveCall((await getCall({ client, path: { call_id: callId } })).data));
    } catch (error) {
      if (getErrorCode(error) === "not_found") dispatch(callRemoved(callId));
    }
  };

export const refreshLiveCalls =
  (): AppThunk =>
  async (dispatch, getState, { client }) => {
    const knownCalls = selectLiveCalls(getState());
    const response = await listLiveCalls({ client }).catch(() => null);
    if (!response) return;
    const { items } = response.data;
    for (const call of items) dispatch(receiveCall(call));
    const endedCalls = knownCalls.filter(({ id }) => !items.some((call) => call.id === id));
    await Promise.all(endedCalls.map(({ id }) => dispatch(refreshCall(id))));
  };

/** A failure needs no retry: the server drops a participant who answers no pings. */
export const sendLeave =
  (callId: string): AppThunk =>
  async (_dispatch, getState, { client }) => {
    if (!selectAccountId(getState())) return;
    await leaveCall({ client, path: { call_id: callId } }).catch(() => undefined);
  };

/** Starts or joins the conversation's call, or returns to it. */
export const startCall =
  (target: { conversationId: string; media: CallMedia }): AppThunk<void> =>
  (dispatch, getState) => {
    const session = selectCallSession(getState());
    if (!session || session.phase === "full") dispatch(callPlaced(target));
    else if (session.conversationId !== target.conversationId) {
      dispatch(toastRequested({ message: "Hang up your current call first." }));
    } else if (session.phase === "incoming") dispatch(answerCall(target.media));
    else dispatch(sessionChanged({ isMinimized: false }));
  };

export const answerCall =
  (media: CallMedia): AppThunk<void> =>
  (dispatch, getState) => {
    if (selectCallSession(getState())?.phase !== "incoming") return;
    dispatch(callAnswered({ isCameraOn: media === "video" }));
  };

/** Declines, cancels or leaves, according to the phase. */
export const hangUp = (): AppThunk<void> => (dispatch) => void dispatch(sessionEnded("hung_up"));

/** A refused microphone leaves the call muted, and a refused camera leaves it audio-only. */
export const requestDevices =
  (devices: MediaDevice[]): AppThunk =>
  async (dispatch, getState, { mediaPermissions }) => {
    const sessionId = selectCallSession(getState())?.id;
    const refusedDevices: MediaDevice[] = [];
    for (const device of devices) {
      const isGranted = await mediaPermissions.request(device).catch(() => false);
      const session = selectCallSession(getState());
      if (!session || session.id !== sessionId) return;
      dispatch(sessionChanged({ permissions: { ...session.permissions, [device]: isGranted } }));
      if (isGranted) continue;
      refusedDevices.push(device);
      dispatch(sessionChanged(device === "camera" ? { isCameraOn: false } : { isMuted: true }));
    }
    dispatch(explainRefusal(refusedDevices));
  };

export const setMuted =
  (isMuted: boolean): AppThunk =>
  async (dispatch, getState, { systemCalls }) => {
    dispatch(sessionChanged({ isMuted }));
    if (!isMuted) await dispatch(requestDevices(["microphone"]));
    const session = selectCallSession(getState());
    if (session?.callId) systemCalls.setMuted(session.callId, session.isMuted);
  };

export const setCameraOn =
  (isCameraOn: boolean): AppThunk =>
  async (dispatch, getState) => {
    if (isCameraOn && !selectHasVideoSlot(getState())) {
      return void dispatch(toastRequested({ message: NOTICES.videoFull }));
    }
    dispatch(sessionChanged({ isCameraOn }));
    if (isCameraOn) await dispatch(requestDevices(["camera"]));
  };

export const flipCamera =
  (): AppThunk =>
  async (dispatch, getState, { callTransport }) => {
    const isFront = selectCallSession(getState())?.cameraFacing === "user";
    const cameraFacing = isFront ? "environment" : "user";
    try {
      await callTransport.setCameraFacing(cameraFacing);
      dispatch(sessionChanged({ cameraFacing }));
    } catch {
      dispatch(toastRequested({ message: NOTICES.cameraUnavailable }));
    }
  };
