import { EventEmitter } from "node:events";
import { io } from "socket.io-client";
import { createSocketIoSocket } from "./socket-io";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));

const createSocket = ({ isActive = true } = {}) => {
  const socket = Object.assign(new EventEmitter(), { active: isActive, onAny: jest.fn() });
  jest.mocked(io).mockReturnValue(socket as never);
  const handlers = {
    getToken: jest.fn<string, []>(),
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onReject: jest.fn(),
    onEvent: jest.fn()
  };
  createSocketIoSocket({ url: "https://api.test", ...handlers });
  return { socket, ...handlers };
};

it("reads the token for each handshake", () => {
  const { getToken } = createSocket();
  const authenticate = jest.mocked(io).mock.lastCall?.[1]?.auth as (provide: unknown) => void;
  const provide = jest.fn();
  getToken.mockReturnValue("refreshed");
  authenticate(provide);

  expect(provide).toHaveBeenCalledWith({ token: "refreshed" });
});

it.each([
  ["io server disconnect", 1],
  ["io client disconnect", 0],
  ["transport close", 0]
])("treats the reason %p as %d rejections", (reason, rejectionCount) => {
  const { socket, onReject } = createSocket();
  socket.emit("disconnect", reason);

  expect(onReject).toHaveBeenCalledTimes(rejectionCount);
});

it.each([
  ["that the server refuses", false, 1],
  ["that the client retries by itself", true, 0]
])("handles a handshake %s", (_name, isActive, rejectionCount) => {
  const { socket, onReject } = createSocket({ isActive });
  socket.emit("connect_error", new Error("refused"));

  expect(onReject).toHaveBeenCalledTimes(rejectionCount);
});
