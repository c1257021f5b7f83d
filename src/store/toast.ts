import { createAction } from "@reduxjs/toolkit";

export type ToastRequest = {
  message: string;
  tone?: "error" | "success";
  action?: { label: string; onPress: () => void };
};

/** The store imports no React Native code, so `StoreProvider` shows the toast. */
export const toastRequested = createAction<ToastRequest>("toast/requested");
