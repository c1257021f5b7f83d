const listeners = new Map<string, (payload: unknown) => void>();

/** Stands in for react-native-callkeep, whose import needs the native module. */
const fakeCallKeep = {
  addEventListener: jest.fn((name: string, listener: (payload: unknown) => void) => {
    listeners.set(name, listener);
  }),
  answerIncomingCall: jest.fn(),
  clearInitialEvents: jest.fn(),
  displayIncomingCall: jest.fn(),
  getAudioRoutes: jest.fn(async () => [{ type: "Phone" }]),
  reportConnectedOutgoingCallWithUUID: jest.fn(),
  reportEndCallWithUUID: jest.fn(),
  setAudioRoute: jest.fn(async () => undefined),
  setCurrentCallActive: jest.fn(),
  setMutedCall: jest.fn(),
  setup: jest.fn(async () => false),
  startCall: jest.fn(),
  updateDisplay: jest.fn()
};

export default fakeCallKeep;

/** The adapters import this through `jest.mock("react-native-callkeep")`. */
export const CONSTANTS = {
  END_CALL_REASONS: { FAILED: 1, REMOTE_ENDED: 2, ANSWERED_ELSEWHERE: 4, MISSED: 6 }
};

export const emitCallKeepEvent = (name: string, payload?: unknown): void =>
  listeners.get(name)?.(payload);
