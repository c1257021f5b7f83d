import { isAnyOf } from "@reduxjs/toolkit";
import { networkChanged, socketConnected } from "../connection/slice";
import { toastRequested } from "../toast";
import type { ListenerApi, RegisterListeners, RootState } from "../types";
import { NOTICES } from "./notices";
import {
  selectCallSession,
  selectCallStatus,
  selectHasVideoSlot,
  selectIsCameraActive,
  selectIsMicrophoneActive,
  selectJoinedCall
} from "./selectors";
import { sessionChanged } from "./slice";
import { watchSelector } from "./watch-selector";

const selectParticipants = (state: RootState) => selectJoinedCall(state)?.participants;

const selectMediaState = (state: RootState) => {
  const call = selectJoinedCall(state);
  const is_muted = selectCallSession(state)?.isMuted ?? false;
  return call && { call_id: call.id, is_muted, is_camera_on: selectIsCameraActive(state) };
};

const sendMediaState = ({ getState, extra }: ListenerApi): void => {
  const mediaState = selectMediaState(getState());
  if (mediaState) extra.realtime.emit("call:media", mediaState);
};

/** After a network change the socket only looks open. A request that times out reconnects it. */
const probeSocket = async ({ getState, extra }: ListenerApi): Promise<void> => {
  const call = selectJoinedCall(getState());
  if (call) await extra.realtime.request("call:pong", { call_id: call.id }).catch(() => undefined);
};

export const registerTransportListeners: RegisterListeners = (startListening) => {
  watchSelector(startListening, selectParticipants, (participants, { extra }) => {
    if (!participants) return;
    extra.callTransport.setPeers(
      participants.map((peer) => ({ peerId: peer.peer_id, hasVideoSlot: peer.has_video_slot }))
    );
  });

  watchSelector(startListening, selectIsMicrophoneActive, async (isActive, { dispatch, extra }) => {
    await extra.callTransport.setMuted(!isActive).catch(() => {
      dispatch(sessionChanged({ isMuted: true }));
      dispatch(toastRequested({ message: NOTICES.microphoneUnavailable }));
    });
  });

  watchSelector(startListening, selectIsCameraActive, async (isActive, { dispatch, extra }) => {
    await extra.callTransport.setCameraOn(isActive).catch(() => {
      dispatch(sessionChanged({ isCameraOn: false }));
      dispatch(toastRequested({ message: NOTICES.cameraUnavailable }));
    });
  });

  watchSelector(startListening, selectHasVideoSlot, (hasVideoSlot, { dispatch, getState }) => {
    const session = selectCallSession(getState());
    if (hasVideoSlot || !(session?.isCameraOn || session?.media === "video")) return;
    dispatch(sessionChanged({ isCameraOn: false }));
    dispatch(toastRequested({ message: NOTICES.videoFull }));
  });

  watchSelector(
    startListening,
    (state) => JSON.stringify(selectMediaState(state)),
    (_mediaState, api) => sendMediaState(api)
  );

  startListening({
    matcher: isAnyOf(socketConnected, networkChanged),
    effect: async (_action, api) => {
      if (!selectJoinedCall(api.getState())) return;
      sendMediaState(api);
      api.extra.callTransport.restartIce();
      await probeSocket(api);
    }
  });

  watchSelector(startListening, selectCallStatus, async (status, api) => {
    if (status === "reconnecting") await probeSocket(api);
  });
};
