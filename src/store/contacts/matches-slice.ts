import { createSlice, freeze, original, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { accountsDeleted } from "./actions";
import type { MatchQuota } from "./match-schedule";
import type { ContactAccount, NumberMatch } from "./types";

export type NormalizedNumbers = {
  /** The regions that `numbersByText` was computed for. */
  regions: string[];
  /** Address book text to E.164, or to null when the text is not a phone number. */
  numbersByText: Record<string, string | null>;
};

type MatchesState = NormalizedNumbers & {
  checkedAtByNumber: Record<string, number>;
  matches: Record<string, NumberMatch>;
  quota: MatchQuota | null;
  /** Stored so that chats show address-book names before the address book has been read. */
  namesByUserId: Record<string, string>;
};

type CheckResult = {
  numbers: string[];
  accountsByNumber: Record<string, ContactAccount>;
  quota: MatchQuota;
};

const initialState: MatchesState = {
  regions: [],
  numbersByText: {},
  checkedAtByNumber: {},
  matches: {},
  quota: null,
  namesByUserId: {}
};

/** Returns `match` itself when the number's holder is unchanged. */
const updateMatch = (match: NumberMatch | undefined, current: ContactAccount | null) => {
  if (shallowEqual(match?.current ?? null, current)) return match;
  if (current && (!match || current.userId === match.trusted.userId)) {
    return { trusted: current, current };
  }
  return match && { ...match, current };
};

export const matchesSlice = createSlice({
  name: "contactMatches",
  initialState,
  reducers: {
    numbersNormalized: (state, { payload }: PayloadAction<NormalizedNumbers>) => {
      const numbers = new Set(Object.values(payload.numbersByText));
      const checks = Object.entries(original(state.checkedAtByNumber) ?? {});
      state.regions = payload.regions;
      // Immer walks every entry of a new object, unless it is already frozen.
      state.numbersByText = freeze(payload.numbersByText);
      state.checkedAtByNumber = Object.fromEntries(
        checks.filter(([number]) => numbers.has(number))
      );
    },
    numbersChecked: (state, { payload }: PayloadAction<CheckResult>) => {
      // Plain copies: a thousand writes through drafts would hold up several frames.
      const checkedAtByNumber = { ...original(state.checkedAtByNumber) };
      const matches = original(state.matches) ?? {};
      for (const number of payload.numbers) {
        checkedAtByNumber[number] = payload.quota.updatedAt;
        const match = updateMatch(matches[number], payload.accountsByNumber[number] ?? null);
        if (match && match !== matches[number]) state.matches[number] = match;
      }
      state.checkedAtByNumber = freeze(checkedAtByNumber);
      state.quota = payload.quota;
    },
    matchQuotaExhausted: (state, { payload: nowMs }: PayloadAction<number>) => {
      state.quota = { remainingCount: 0, updatedAt: nowMs };
    },
    changedMatchAccepted: (state, { payload: number }: PayloadAction<string>) => {
      const match = state.matches[number];
      if (match?.current) match.trusted = match.current;
    },
    addressBookNamesChanged: (state, { payload }: PayloadAction<Record<string, string>>) => {
      state.namesByUserId = payload;
    }
  },
  extraReducers: (builder) =>
    builder.addCase(accountsDeleted, (state, { payload: userIds }) => {
      for (const match of Object.values(state.matches)) {
        if (match.current && userIds.includes(match.current.userId)) match.current = null;
      }
    })
});

export const {
  numbersNormalized,
  numbersChecked,
  matchQuotaExhausted,
  changedMatchAccepted,
  addressBookNamesChanged
} = matchesSlice.actions;
