import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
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

export const matchesSlice = createSlice({
  name: "contactMatches",
  initialState,
  reducers: {
    numbersNormalized: (state, { payload }: PayloadAction<NormalizedNumbers>) => {
      const numbers = new Set(Object.values(payload.numbersByText));
      const checks = Object.entries(original(state.checkedAtByNumber) ?? {});
      state.regions = payload.regions;
      state.numbersByText = payload.numbersByText;
      state.checkedAtByNumber = Object.fromEntries(
        checks.filter(([number]) => numbers.has(number))
      );
    },
    numbersChecked: (state, { payload }: PayloadAction<CheckResult>) => {
      state.quota = payload.quota;
      for (const number of payload.numbers) {
        state.checkedAtByNumber[number] = payload.quota.updatedAt;
        const current = payload.accountsByNumber[number] ?? null;
        const match = state.matches[number];
        if (!match) {
          if (current) state.matches[number] = { trusted: current, current };
        } else if (!shallowEqual(match.current, current)) {
          match.current = current;
          if (current?.userId === match.trusted.userId) match.trusted = current;
        }
      }
    },
    matchQuotaExhausted: (state, { payload: now }: PayloadAction<number>) => {
      state.quota = { remainingCount: 0, updatedAt: now };
    },
    changedMatchAccepted: (state, { payload: number }: PayloadAction<string>) => {
      const match = state.matches[number];
      if (match?.current) match.trusted = match.current;
    },
    addressBookNamesChanged: (state, { payload }: PayloadAction<Record<string, string>>) => {
      state.namesByUserId = payload;
    }
  }
});

export const {
  numbersNormalized,
  numbersChecked,
  matchQuotaExhausted,
  changedMatchAccepted,
  addressBookNamesChanged
} = matchesSlice.actions;
