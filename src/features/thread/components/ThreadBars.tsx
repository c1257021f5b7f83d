import { memo } from "react";
import { NextMeetingBar } from "features/calendar/components/NextMeetingBar";
import { JoinCallBar } from "features/calls/components/JoinCallBar";
import { StrangerBar } from "./StrangerBar";

type Props = { conversationId: string; isSearching: boolean };

/** The bars between the header and the messages. Each renders null while it does not apply. */
export const ThreadBars = memo(function ThreadBars({ conversationId, isSearching }: Props) {
  return (
    <>
      <JoinCallBar conversationId={conversationId} />
      {!isSearching && <NextMeetingBar conversationId={conversationId} />}
      <StrangerBar conversationId={conversationId} />
    </>
  );
});
