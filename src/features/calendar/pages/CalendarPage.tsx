import { TabTopBar } from "features/chats/components/TabTopBar";
import { Screen } from "shared/components/Screen";
import { AgendaList } from "../components/agenda/AgendaList";
import { useNewItemMenu } from "../hooks/use-new-item-menu";

export const CalendarPage = () => {
  const showNewMenu = useNewItemMenu();
  return (
    <Screen hasBottomInset={false}>
      <TabTopBar title="Calendar" onPressNew={showNewMenu} />
      <AgendaList />
    </Screen>
  );
};
