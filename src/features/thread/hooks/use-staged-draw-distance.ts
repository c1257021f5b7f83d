import { startTransition, useState } from "react";

// FlashList measures only the row that it starts at. Changing a prop before the first paint makes
// it fill the viewport in that frame; the rows around the viewport can wait for a later one.
const DRAW_DISTANCES = { mounted: 0, measured: 1, painted: 250 };

type StagedDrawDistance = {
  drawDistance: number;
  onCommitLayoutEffect: (() => void) | undefined;
  onLoad: () => void;
};

/** FlashList props that make its first frame hold exactly the rows in view. */
export const useStagedDrawDistance = (): StagedDrawDistance => {
  const [stage, setStage] = useState<keyof typeof DRAW_DISTANCES>("mounted");
  return {
    drawDistance: DRAW_DISTANCES[stage],
    onCommitLayoutEffect: stage === "mounted" ? () => setStage("measured") : undefined,
    onLoad: () => startTransition(() => setStage("painted"))
  };
};
