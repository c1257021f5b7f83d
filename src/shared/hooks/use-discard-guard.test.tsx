import { useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen } from "@testing-library/react-native";
import { Button } from "shared/components/Button";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { useDiscardGuard } from "./use-discard-guard";

const Stack = createNativeStackNavigator();

const EditedForm = () => {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(true);
  const save = () => {
    allowLeaving();
    navigation.goBack();
  };
  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={save} />
    </>
  );
};

const openForm = async () => {
  const { navigation } = await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="List">{() => null}</Stack.Screen>
      <Stack.Screen name="Form" component={EditedForm} />
    </Stack.Navigator>
  );
  act(() => navigation.navigate("Form"));
  return () => navigation.getCurrentRoute()?.name;
};

it.each([
  ["Keep editing", "Form"],
  ["Discard", "List"]
])("answers %s by showing %s", async (answer, expected) => {
  const getRouteName = await openForm();
  await pressButton("Back");
  await pressButton(answer);
  expect(getRouteName()).toBe(expected);
});

it("leaves without the question after a save", async () => {
  const getRouteName = await openForm();
  await pressButton("Save");
  expect(getRouteName()).toBe("List");
  expect(screen.queryByText("Discard changes?")).toBeNull();
});
