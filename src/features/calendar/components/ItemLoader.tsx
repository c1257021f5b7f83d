import { useIsFocused, useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useState, type ReactNode } from "react";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { Screen } from "shared/components/Screen";
import { SkeletonRows } from "shared/components/SkeletonRows";
import type { CalendarItemKind, ItemOfKind } from "store/calendar/items";
import { useCalendarItem } from "../hooks/use-calendar-item";
import { KIND_NAMES } from "../utils/labels";

type Props<Kind extends CalendarItemKind> = {
  kind: Kind;
  id: string;
  /** An editor stays open when its item disappears, so that typed text is not lost. */
  isEditor?: boolean;
  children: (item: ItemOfKind<Kind>) => ReactNode;
};

export const ItemLoader = <Kind extends CalendarItemKind>(props: Props<Kind>) => {
  const { kind, id, isEditor, children } = props;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { item, status, refetch } = useCalendarItem(kind, id);
  const [lastItem, setLastItem] = useState(item);
  if (item && item !== lastItem) setLastItem(item);

  // A page that slides away after its own Delete also keeps its content.
  const shownItem = isEditor || !isFocused ? (item ?? lastItem) : item;
  if (shownItem) return children(shownItem);

  const kindName = KIND_NAMES[kind].toLowerCase();
  return (
    <Screen>
      <DetailHeader title={KIND_NAMES[kind]} />
      {status === "loading" && <SkeletonRows rowCount={3} />}
      {status === "error" && (
        <ErrorState title={`Couldn’t load this ${kindName}`} onRetry={refetch} />
      )}
      {status === "not_found" && (
        <EmptyState
          icon={CalendarX}
          title={kind === "meeting" ? "This meeting is off" : `This ${kindName} was deleted`}
          message={
            kind === "meeting"
              ? "It was cancelled, or you’re no longer in its chat."
              : "It’s no longer in your calendar."
          }
          action={{ label: "Go back", variant: "secondary", onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
};
