import { TabTopBar } from "features/chats/components/TabTopBar";
import { Screen } from "shared/components/Screen";
import { selectIsOnline } from "store/connection/selectors";
import { useAppSelector } from "store/hooks";
import { AgendaList } from "../components/agenda/AgendaList";
import { useNewItemMenu } from "../hooks/use-new-item-menu";

export const CalendarPage = () => {
  const showNewMenu = useNewItemMenu();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Screen hasBottomInset={false}>
      <TabTopBar
        title="Calendar"
        subtitle={isOnline ? undefined : "Offline"}
        onPressNew={showNewMenu}
      />
      <AgendaList />
    </Screen>
  );
};
