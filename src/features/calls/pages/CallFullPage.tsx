import Users from "lucide-react-native/icons/users";
import { EmptyState } from "shared/components/EmptyState";
import { Screen } from "shared/components/Screen";
import { useBackHandler } from "shared/hooks/use-back-handler";
import { hangUp } from "store/calls/thunks";
import { useAppDispatch } from "store/hooks";

export const CallFullPage = () => {
  const dispatch = useAppDispatch();
  const closePage = () => dispatch(hangUp());
  useBackHandler(true, closePage);

  return (
    <Screen>
      <EmptyState
        icon={Users}
        title="This call is full"
        message="A call holds up to 16 people. You can join from the chat when someone leaves."
        action={{ label: "Close", onPress: closePage }}
      />
    </Screen>
  );
};
