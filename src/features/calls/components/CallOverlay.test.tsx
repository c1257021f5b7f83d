import { act, screen } from "@testing-library/react-native";
import type { CallPublic } from "shared/api/generated";
import {
  ACTIVE,
  buildCall,
  buildParticipant,
  createCallContext,
  enterActiveCall,
  receiveRing
} from "testing/calls";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { CallBannerLayout } from "./CallBannerLayout";
import { CallOverlay } from "./CallOverlay";
import { JoinCallBar } from "./JoinCallBar";

jest.useFakeTimers();

const renderCallScreens = async () => {
  const context = await createCallContext();
  await renderWithProviders(
    <CallBannerLayout>
      <JoinCallBar conversationId="chat" />
      <CallOverlay />
    </CallBannerLayout>,
    { context }
  );
  return context;
};

const renderActiveCall = async (fields: Partial<CallPublic> = {}) => {
  const context = await renderCallScreens();
  await act(() => enterActiveCall(context, fields));
  return context;
};

it("answers a video call without video", async () => {
  const context = await renderCallScreens();
  act(() => receiveRing(context, { media: "video" }));

  await pressButton("Answer without video");

  expect(screen.getByRole("switch", { name: "Camera" })).not.toBeChecked();
});

it("does not ask for the camera when a call is answered without video", async () => {
  const context = await renderCallScreens();
  act(() => receiveRing(context, { media: "video" }));

  await pressButton("Answer without video");

  expect(context.services.mediaPermissions.request).not.toHaveBeenCalledWith("camera");
});

it("counts the time since the call was answered", async () => {
  await renderActiveCall({ duration_ms: 60_000 });

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByText("1:05")).toBeOnTheScreen();
});

it("says that it is reconnecting", async () => {
  const { services } = await renderActiveCall();

  act(() => services.callTransport.setPeerStatus("reconnecting"));

  expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
});

it("returns to a minimized call from the banner", async () => {
  await renderActiveCall();
  await pressButton("Minimize call");

  await pressButton("Return to call: Ben Ito");

  expect(screen.getByRole("heading", { name: "Ben Ito" })).toBeOnTheScreen();
});

describe("with nine participants", () => {
  const participants = ["ana", "1", "2", "3", "4", "5", "6", "7", "ben"].map((id, index) =>
    buildParticipant(id, { has_video_slot: index < 8 })
  );

  it("draws eight tiles", async () => {
    await renderActiveCall({ group_title: "Launch team", participants });

    expect(screen.getAllByRole("img")).toHaveLength(8);
  });

  it("lists the last one as audio only", async () => {
    await renderActiveCall({ group_title: "Launch team", participants });

    expect(screen.getByText(/Audio only: .Ben/)).toBeOnTheScreen();
  });
});

it("marks a muted participant", async () => {
  const participants = [buildParticipant("ben", { is_muted: true }), buildParticipant("ana")];

  await renderActiveCall({ group_title: "Launch team", participants });

  expect(screen.getByRole("img", { name: "Ben Ito, muted" })).toBeOnTheScreen();
});

describe("Join", () => {
  const emitCallInProgress = async (groupTitle: string | null) => {
    const { services } = await renderCallScreens();
    const call = buildCall({ ...ACTIVE, group_title: groupTitle });
    act(() => services.socketServer.emit("call:state", call));
  };

  it("is offered for a group call in progress", async () => {
    await emitCallInProgress("Launch team");

    expect(screen.getByRole("button", { name: "Join" })).toBeOnTheScreen();
  });

  it("is not offered for a direct call on another phone", async () => {
    await emitCallInProgress(null);

    expect(screen.queryByRole("button", { name: "Join" })).toBeNull();
  });
});
