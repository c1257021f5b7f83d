import { useEffect, useState } from "react";
import { useAnnouncement } from "shared/hooks/use-announcement";
import { formatDuration } from "shared/utils/date-format";
import { selectCallStatus, selectSessionCall } from "store/calls/selectors";
import type { CallStatus } from "store/calls/types";
import { useAppSelector } from "store/hooks";

// Faster than the display's resolution, so that the timer never skips a second.
const TICK_INTERVAL_MS = 500;

const STATUS_TEXTS: Partial<Record<CallStatus, string>> = {
  calling: "Calling…",
  ringing: "Ringing…",
  connecting: "Connecting…",
  reconnecting: "Reconnecting…",
  waiting: "Waiting for others…"
};

/** The call's state in words, or its duration once connected. */
export const useCallStatusText = (): string => {
  const status = useAppSelector(selectCallStatus);
  const answeredAt = useAppSelector((state) => selectSessionCall(state)?.answeredAt);
  const [now, setNow] = useState(Date.now);
  const statusText = status ? STATUS_TEXTS[status] : undefined;
  useAnnouncement(statusText);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return statusText ?? formatDuration((now - (answeredAt ?? now)) / 1000);
};
