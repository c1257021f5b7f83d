import { createAction } from "@reduxjs/toolkit";

/** The payload maps a slice's name to the fields that were stored for it. */
export const stateRestored = createAction<Record<string, object | undefined>>(
  "persistence/stateRestored"
);
