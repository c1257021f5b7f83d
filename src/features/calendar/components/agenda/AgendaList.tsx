import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { KeepInTouchList } from "features/contacts/components/KeepInTouchList";
import { useKeepInTouchDue } from "features/contacts/hooks/use-keep-in-touch-due";
import { SectionHeader } from "shared/components/SectionHeader";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { useAgenda } from "../../hooks/use-agenda";
import { getMonthOf } from "../../utils/days";
import { formatAgendaHeading } from "../../utils/labels";
import { AgendaItem } from "./AgendaItem";
import { AgendaNotices } from "./AgendaNotices";
import { EmptyDay } from "./EmptyDay";
import { MonthGrid } from "./MonthGrid";

/** A change of day replaces every row, so few are drawn beyond the screen. */
const DRAW_DISTANCE = 80;

/** The month grid scrolls away with the agenda, which leaves a small phone room for both. */
export const AgendaList = () => {
  const { today, day, itemsByDay, rows, status, refetch } = useAgenda();
  const hasKeepInTouch = useKeepInTouchDue().length > 0 && day === today;

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <AgendaItem row={item} day={day} today={today} />}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <MonthGrid today={today} month={getMonthOf(day)} itemsByDay={itemsByDay} />
          <SectionHeader title={formatAgendaHeading(day, today)} />
          <AgendaNotices hasLoadFailed={status === "error"} onRetry={refetch} />
        </>
      }
      ListEmptyComponent={
        <>
          {status === "loading" && <SkeletonRows rowCount={3} />}
          {status === "ready" && !hasKeepInTouch && <EmptyDay />}
        </>
      }
      ListFooterComponent={hasKeepInTouch ? <KeepInTouchList /> : null}
    />
  );
};

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
