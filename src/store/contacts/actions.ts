import { createAction } from "@reduxjs/toolkit";

/** The payload holds user ids. */
export const accountsDeleted = createAction<string[]>("contacts/accountsDeleted");
