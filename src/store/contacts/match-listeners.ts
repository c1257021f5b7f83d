import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { getErrorCode } from "shared/api";
import { matchContacts } from "shared/api/generated";
import { socketConnected } from "../connection/slice";
import { signedIn, signedOut } from "../session/actions";
import type { ListenerApi, RegisterListeners, RootState } from "../types";
import { addressBookReady, matchingFinished } from "./address-book-slice";
import { createAccount } from "./build-contacts";
import { planMatchRequest, RECHECK_INTERVAL_MS } from "./match-schedule";
import { matchQuotaExhausted, numbersChecked } from "./matches-slice";
import { selectOwnNumber } from "./selectors";
import { mapInTimeSlices, yieldToEventLoop } from "./time-slices";
import type { ContactAccount } from "./types";

const POLL_INTERVAL_MS = 15 * 60 * 1000;

const matchPollDue = createAction("contactMatches/pollDue");

const planNextRequest = (state: RootState, startedAt: number): string[] => {
  const { numbersByText, checkedAtByNumber, quota } = state.contactMatches;
  const ownNumber = selectOwnNumber(state);
  const nowMs = Date.now();
  return planMatchRequest({
    numbers: [...new Set(Object.values(numbersByText))].filter(
      (number): number is string => number !== null && number !== ownNumber
    ),
    checkedAtByNumber,
    quota,
    nowMs,
    recheckBeforeMs: state.addressBook.isRefreshing ? startedAt - 1 : nowMs - RECHECK_INTERVAL_MS
  });
};

const checkNumbers = async (numbers: string[], { dispatch, pause, extra }: ListenerApi) => {
  const hashes = await pause(
    mapInTimeSlices(numbers, extra.hashText).then((pending) => Promise.all(pending))
  );
  const { data } = await pause(matchContacts({ client: extra.client, body: { hashes } }));

  const profilesByHash = new Map(data.items.map(({ hash, profile }) => [hash, profile]));
  const accountsByNumber: Record<string, ContactAccount> = {};
  numbers.forEach((number, index) => {
    const profile = profilesByHash.get(hashes[index] ?? "");
    if (profile) accountsByNumber[number] = createAccount(profile);
  });
  const quota = { remainingCount: data.remaining_count, updatedAt: Date.now() };
  dispatch(numbersChecked({ numbers, accountsByNumber, quota }));
};

/** Plans each request from the current state, so it also sends numbers added in the meantime. */
const matchDueNumbers = async (listener: ListenerApi) => {
  const { dispatch, getState } = listener;
  const startedAt = Date.now();
  try {
    let numbers = planNextRequest(getState(), startedAt);
    while (numbers.length > 0) {
      await checkNumbers(numbers, listener);
      await listener.pause(yieldToEventLoop());
      numbers = planNextRequest(getState(), startedAt);
    }
    dispatch(matchingFinished({ hasFailed: false }));
  } catch (error) {
    const code = getErrorCode(error);
    if (listener.signal.aborted || code === "session_ended") return;
    if (code === "rate_limited") dispatch(matchQuotaExhausted(Date.now()));
    dispatch(matchingFinished({ hasFailed: code !== "rate_limited" }));
  }
};

export const registerMatchListeners: RegisterListeners = (startListening) => {
  let isMatching = false;

  startListening({
    matcher: isAnyOf(addressBookReady, socketConnected, matchPollDue, signedOut),
    effect: async (action, listener) => {
      if (signedOut.match(action)) listener.cancelActiveListeners();
      if (isMatching || listener.getState().addressBook.status !== "ready") return;
      isMatching = true;
      await matchDueNumbers(listener);
      isMatching = false;
    }
  });

  startListening({
    actionCreator: signedIn,
    effect: async (_action, { condition, dispatch }) => {
      while (!(await condition(signedOut.match, POLL_INTERVAL_MS))) dispatch(matchPollDue());
    }
  });
};
