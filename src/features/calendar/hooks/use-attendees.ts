import { useQuery } from "@tanstack/react-query";
import { useApiClient } from "shared/api";
import type { AttendeePublic, ResponseStatus } from "shared/api/generated";
import { selectAddressBookNames } from "store/contacts/names";
import type { Meeting } from "store/calendar/items";
import { createAttendeesQuery } from "store/calendar/queries";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";

export type Attendee = AttendeePublic & { name: string; isViewer: boolean };
type AttendeeGroup = {
  label: string;
  response: ResponseStatus | null;
  attendees: Attendee[];
};

type Attendees = {
  /** The groups that have someone in them. Undefined until they are fetched. */
  groups: AttendeeGroup[] | undefined;
  isError: boolean;
  refetch: () => unknown;
};

const GROUPS = [
  { label: "Going", response: "going" },
  { label: "Can’t go", response: "declined" },
  { label: "No answer", response: null }
] as const;

export const useAttendees = (meeting: Meeting): Attendees => {
  const accountId = useAppSelector(selectAccountId);
  const addressBookNames = useAppSelector(selectAddressBookNames);
  const { data, isError, refetch } = useQuery(createAttendeesQuery(useApiClient(), meeting.id));
  const attendees = data
    ?.map(({ profile, response }): Attendee => {
      const isViewer = profile.id === accountId;
      const name = addressBookNames[profile.id] || profile.display_name;
      // `meeting` has the viewer's answer before the server does.
      return { profile, name, isViewer, response: isViewer ? meeting.response : response };
    })
    .sort((first, second) => Number(second.isViewer) - Number(first.isViewer));
  const groups =
    attendees &&
    GROUPS.map((group) => ({
      ...group,
      attendees: attendees.filter(({ response }) => response === group.response)
    })).filter((group) => group.attendees.length > 0);
  return { groups, isError, refetch };
};
