import { skipToken, useQuery } from "@tanstack/react-query";
import { useDebounce } from "ahooks";
import { useMemo } from "react";
import { usePhoneRegions } from "features/auth/hooks/use-phone-regions";
import { useApiClient } from "shared/api";
import { searchProfiles } from "shared/api/generated";
import { useAppSelector } from "store/hooks";
import {
  filterPeople,
  parseAddress,
  selectKnownPeople,
  toPerson,
  type Person
} from "../utils/people";

// Lookups are rate-limited, so one is sent only after typing has paused.
const LOOKUP_DELAY_MS = 400;

export type PeopleSearch = {
  people: Person[];
  /** The complete email address or number that the query holds. */
  address: string | null;
  isLookingUp: boolean;
  lookupError: Error | null;
  retryLookup: () => void;
};

/** Filters the people whom the user knows, and asks the server about a complete address. */
export const usePeopleSearch = (query: string): PeopleSearch => {
  const client = useApiClient();
  const knownPeople = useAppSelector(selectKnownPeople);
  const regions = usePhoneRegions();
  const matchingPeople = useMemo(() => filterPeople(knownPeople, query), [knownPeople, query]);

  const address = matchingPeople.length === 0 ? parseAddress(query, regions) : null;
  const isDebounceElapsed = useDebounce(address, { wait: LOOKUP_DELAY_MS }) === address;
  const lookup = useQuery({
    queryKey: ["profile-search", address],
    queryFn:
      address && isDebounceElapsed
        ? async () =>
            (await searchProfiles({ client, body: { query: address } })).data.items.map(toPerson)
        : skipToken
  });

  return {
    people: lookup.data ?? matchingPeople,
    address,
    isLookingUp: address !== null && lookup.isPending,
    lookupError: lookup.error,
    retryLookup: lookup.refetch
  };
};
