import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { fillField } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { ChatsPage } from "./ChatsPage";

jest.useFakeTimers();

const SEARCH_LABEL = "Search chats and messages";

it("says when the message search fails", async () => {
  await renderWithProviders(<ChatsPage />);

  await fillField(SEARCH_LABEL, "lease");

  expect(await screen.findByText("Messages can’t be searched right now.")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  it("clears the search on the system's back button", async () => {
    await renderWithProviders(<ChatsPage />);
    await fillField(SEARCH_LABEL, "lease");

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue("");
  });
}
