import { useEffect, useState } from "react";
import type { ScrollTarget } from "./use-scroll-target";

const HIGHLIGHT_DURATION_MS = 2_500;

/** The message that was jumped to. It is highlighted briefly, or until a search is closed. */
export const useHighlightedSequence = (
  target: ScrollTarget,
  isSearching: boolean
): number | undefined => {
  const [expiredTarget, setExpiredTarget] = useState<ScrollTarget>();

  useEffect(() => {
    if (!target.isHighlighted || isSearching) return;
    const timer = setTimeout(() => setExpiredTarget(target), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target, isSearching]);

  return target.isHighlighted && target !== expiredTarget ? target.sequence : undefined;
};
