import { ForwardPage } from "features/thread/pages/ForwardPage";
import { PhotoViewerPage } from "features/thread/pages/PhotoViewerPage";
import { ThreadPage } from "features/thread/pages/ThreadPage";
import { Stack } from "../stack";

export const threadScreens = (
  <Stack.Group>
    <Stack.Screen name="Thread" component={ThreadPage} />
    <Stack.Screen name="Forward" component={ForwardPage} />
    {/* The back swipe would compete with panning a zoomed photo. */}
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerPage}
      options={{ animation: "fade", gestureEnabled: false }}
    />
  </Stack.Group>
);
