import { createAction, type ActionCreatorWithPayload } from "@reduxjs/toolkit";

export const getServerEventType = (name: string): string => `server/${name}`;

/** Every socket event is dispatched as an action; reducers and listeners match it with this. */
export const defineServerEvent = <Payload extends object>(
  name: string
): ActionCreatorWithPayload<Payload> =>
  createAction(getServerEventType(name), (payload: Payload) => ({
    payload
  })) as ActionCreatorWithPayload<Payload>;
