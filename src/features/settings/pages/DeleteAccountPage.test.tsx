import { screen } from "@testing-library/react-native";
import { selectSessionStatus } from "store/session/selectors";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { DeleteAccountPage } from "./DeleteAccountPage";

jest.useFakeTimers();

it("sends no request when the confirmation is declined", async () => {
  const { http } = await renderWithProviders(<DeleteAccountPage />);
  await pressButton("Delete my account");
  await pressButton("Keep my account");
  expect(http.getRequests("DELETE /account")).toEqual([]);
});

it("stays signed in and says why when the server is unreachable", async () => {
  const { store } = await renderWithProviders(<DeleteAccountPage />);
  await pressButton("Delete my account");
  await pressButton("Delete forever");
  expect(await screen.findByRole("alert")).toHaveTextContent(/^Can.t reach server/);
  expect(selectSessionStatus(store.getState())).toBe("signedIn");
});
