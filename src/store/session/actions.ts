import { createAction } from "@reduxjs/toolkit";

/** After a sign-in, and at launch with a stored session. The account's data is restored by now. */
export const signedIn = createAction<{ accountId: string }>("session/signedIn");

/** The last action whose changes to the account's kept slices are saved. */
export const signOutStarted = createAction<{ isErased: boolean }>("session/signOutStarted");

/** Resets every slice that is not device-wide. `isErased` means that the kept data goes too. */
export const signedOut = createAction<{ accountId: string; isErased: boolean }>(
  "session/signedOut"
);

/** The launch found no stored session. */
export const sessionNotFound = createAction("session/notFound");
