import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { TabTopBar } from "features/chats/components/TabTopBar";
import { KeepInTouchList } from "features/contacts/components/KeepInTouchList";
import { useKeepInTouchDue } from "features/contacts/hooks/use-keep-in-touch-due";
import { Screen } from "shared/components/Screen";
import { SectionHeader } from "shared/components/SectionHeader";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { selectIsOnline } from "store/connection/selectors";
import { useAppSelector } from "store/hooks";
import { AgendaItem } from "../components/agenda/AgendaItem";
import { AgendaNotices } from "../components/agenda/AgendaNotices";
import { EmptyDay } from "../components/agenda/EmptyDay";
import { MonthGrid } from "../components/agenda/MonthGrid";
import { useAgenda } from "../hooks/use-agenda";
import { useNewItemMenu } from "../hooks/use-new-item-menu";
import { formatAgendaHeading } from "../utils/labels";

export const CalendarPage = () => {
  const { today, day, selectDay, itemsByDay, rows, status, refetch } = useAgenda();
  const showNewMenu = useNewItemMenu(day);
  const isOnline = useAppSelector(selectIsOnline);
  const hasKeepInTouch = useKeepInTouchDue().length > 0 && day === today;

  const renderEmptyDay = () => {
    if (status === "loading") return <SkeletonRows rowCount={3} />;
    if (status === "error" || hasKeepInTouch) return null;
    return <EmptyDay onAdd={showNewMenu} />;
  };

  return (
    <Screen hasBottomInset={false}>
      <TabTopBar
        title="Calendar"
        subtitle={isOnline ? undefined : "Offline"}
        onPressNew={showNewMenu}
      />
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <AgendaItem row={item} day={day} today={today} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <MonthGrid today={today} day={day} itemsByDay={itemsByDay} onSelect={selectDay} />
            <SectionHeader title={formatAgendaHeading(day, today)} />
            <AgendaNotices hasLoadFailed={status === "error"} onRetry={refetch} />
          </>
        }
        ListEmptyComponent={renderEmptyDay()}
        ListFooterComponent={hasKeepInTouch ? <KeepInTouchList /> : null}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl }
});
