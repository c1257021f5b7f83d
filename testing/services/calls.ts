import { createElement } from "react";
import { View } from "react-native";
import type { CallServices } from "core/services/calls";
import type { VideoViewProps } from "core/services/calls/call-transport";
import type { MediaDevice } from "core/services/calls/media-permissions";
import type { SystemCallEvent } from "core/services/calls/system-calls";
import { createEmitter } from "shared/utils/emitter";
import { FakeCallTransport } from "../../dev/call-fake";

const createFakeSystemCalls = () => ({
  ...createEmitter<SystemCallEvent>(),
  showIncoming: jest.fn(),
  start: jest.fn(),
  setConnected: jest.fn(),
  setMuted: jest.fn(),
  end: jest.fn()
});

export const createFakeCallServices = () =>
  ({
    callTransport: new FakeCallTransport(),
    VideoView: ({ streamUrl }: VideoViewProps) => createElement(View, { testID: streamUrl }),
    mediaPermissions: { request: jest.fn(async (_device: MediaDevice) => true) },
    callAudio: {
      start: jest.fn(),
      hasHeadset: jest.fn(async () => false),
      setSpeakerOn: jest.fn(),
      setRingbackOn: jest.fn(),
      setVideoShown: jest.fn(),
      stop: jest.fn()
    },
    systemCalls: createFakeSystemCalls()
  }) satisfies CallServices;
