import { createSelector } from "@reduxjs/toolkit";
import type { TransportState } from "core/services/calls/call-transport";
import { selectAppStatus, selectIsConnected } from "../connection/selectors";
import { selectConversation, selectConversationAvatar } from "../conversations/selectors";
import { selectDisplayName, selectProfile } from "../profiles/selectors";
import type { RootState } from "../types";
import { getCallStatus, isLive } from "./rules";
import type { Call, CallSession, CallStatus } from "./types";

type CallAvatar = { id: string; name: string; photoPath: string | null };

export const selectCallSession = (state: RootState): CallSession | null => state.calls.session;

export const selectTransportState = (state: RootState): TransportState => state.calls.transport;

export const selectLiveCalls = createSelector([(state: RootState) => state.calls.byId], (byId) =>
  Object.values(byId).filter(isLive)
);

export const selectLiveCall = (state: RootState, conversationId: string): Call | undefined =>
  selectLiveCalls(state).find((call) => call.conversation_id === conversationId);

export const selectSessionCall = (state: RootState): Call | undefined => {
  const session = selectCallSession(state);
  if (!session) return undefined;
  return session.callId
    ? state.calls.byId[session.callId]
    : selectLiveCall(state, session.conversationId);
};

/** The call that this phone has joined. */
export const selectJoinedCall = (state: RootState): Call | undefined =>
  selectCallSession(state)?.phase === "joined" ? selectSessionCall(state) : undefined;

export const selectCallStatus = (state: RootState): CallStatus | null => {
  const session = selectCallSession(state);
  return (
    session &&
    getCallStatus(session, selectSessionCall(state), {
      peers: selectTransportState(state).peers,
      isSocketConnected: selectIsConnected(state)
    })
  );
};

const selectConversationId = (state: RootState): string =>
  selectCallSession(state)?.conversationId ?? "";

/** A call can ring before its conversation has loaded, so the call carries names of its own. */
const selectAvatarFromCall = (state: RootState): CallAvatar => {
  const call = selectSessionCall(state);
  if (!call?.started_by || call.group_title) {
    return { id: selectConversationId(state), name: call?.group_title ?? "", photoPath: null };
  }
  const photoPath = selectProfile(state, call.started_by)?.avatar_path ?? null;
  return { id: call.started_by, name: selectDisplayName(state, call.started_by), photoPath };
};

/** Returns a new object for an unknown conversation: compare with `shallowEqual`. */
export const selectCallAvatar = (state: RootState): CallAvatar =>
  selectConversation(state, selectConversationId(state))
    ? selectConversationAvatar(state, selectConversationId(state))
    : selectAvatarFromCall(state);

export const selectCallTitle = (state: RootState): string => selectCallAvatar(state).name;

export const selectIsCallScreenVisible = (state: RootState): boolean =>
  selectCallSession(state)?.isMinimized === false;

export const selectIsGroupCall = (state: RootState): boolean => {
  const conversation = selectConversation(state, selectConversationId(state));
  return conversation ? conversation.kind === "group" : !!selectSessionCall(state)?.group_title;
};

export const selectHasVideoSlot = (state: RootState): boolean => {
  const peerId = selectCallSession(state)?.peerId;
  const participants = selectSessionCall(state)?.participants;
  return participants?.find(({ peer_id }) => peer_id === peerId)?.has_video_slot ?? true;
};

export const selectIsMicrophoneActive = (state: RootState): boolean => {
  const session = selectCallSession(state);
  return session !== null && session.permissions.microphone && !session.isMuted;
};

/** iOS stops the camera in the background; peers then get an avatar instead of a frozen frame. */
export const selectIsCameraActive = (state: RootState): boolean => {
  const session = selectCallSession(state);
  const isCameraOn = session !== null && session.permissions.camera && session.isCameraOn;
  return isCameraOn && selectAppStatus(state) !== "background";
};

export const selectHasVideo = (state: RootState): boolean => {
  const session = selectCallSession(state);
  if (!session || session.phase === "incoming" || session.phase === "full") return false;
  const peers = selectJoinedCall(state)?.participants ?? [];
  return (
    session.isCameraOn || peers.some((peer) => peer.peer_id !== session.peerId && peer.is_camera_on)
  );
};
