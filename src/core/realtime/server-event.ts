import { createAction, type PayloadActionCreator } from "@reduxjs/toolkit";
import type { ServerEvents } from "shared/api/generated";

export const getServerEventType = (name: string): string => `server/${name}`;

/** Every socket event is dispatched as an action; reducers and listeners match it with this. */
export const defineServerEvent = <Name extends keyof ServerEvents>(
  name: Name
): PayloadActionCreator<ServerEvents[Name]> =>
  createAction<ServerEvents[Name]>(getServerEventType(name));
