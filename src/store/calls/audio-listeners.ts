import type { ListenerApi, RegisterListeners, RootState } from "../types";
import { selectCallSession, selectCallStatus, selectHasVideo, selectJoinedCall } from "./selectors";
import { sessionChanged } from "./slice";
import { watchSelector } from "./watch-selector";

/** Selects nothing until the call is joined, since there is no audio session before that. */
const restrictToJoinedCall =
  (select: (state: RootState) => boolean | undefined) =>
  (state: RootState): boolean | undefined =>
    selectJoinedCall(state)?.ended_at === null ? select(state) : undefined;

export const registerAudioListeners: RegisterListeners = (startListening) => {
  const watchWhileJoined = (
    select: (state: RootState) => boolean | undefined,
    effect: (value: boolean, api: ListenerApi) => void | Promise<void>
  ) =>
    watchSelector(startListening, restrictToJoinedCall(select), (value, api) =>
      value === undefined ? undefined : effect(value, api)
    );

  watchWhileJoined(
    (state) => selectCallStatus(state) === "ringing",
    (isRinging, { extra }) => extra.callAudio.setRingbackOn(isRinging)
  );

  watchWhileJoined(
    (state) => selectCallSession(state)?.isSpeakerOn,
    (isSpeakerOn, { extra }) => extra.callAudio.setSpeakerOn(isSpeakerOn)
  );

  watchWhileJoined(selectHasVideo, async (hasVideo, { dispatch, extra, pause }) => {
    extra.callAudio.setVideoShown(hasVideo);
    if (hasVideo && !(await pause(extra.callAudio.hasHeadset()))) {
      dispatch(sessionChanged({ isSpeakerOn: true }));
    }
  });

  watchWhileJoined(
    (state) => selectJoinedCall(state)?.state === "active",
    (isActive, { getState, extra }) => {
      const call = selectJoinedCall(getState());
      if (isActive && call) extra.systemCalls.setConnected(call.id);
    }
  );
};
