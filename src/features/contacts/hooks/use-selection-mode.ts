import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useLayoutEffect, useState } from "react";
import type { TabRoutes } from "core/navigation/routes";
import { useBackHandler } from "shared/hooks/use-back-handler";
import { bulkBatchSent } from "store/contacts/activity-slice";
import { useAppStore } from "store/hooks";
import { useContactSelection, type ContactSelection } from "./use-contact-selection";

type SelectionMode = {
  /** Undefined outside selection mode. */
  selection: ContactSelection | undefined;
  startSelecting: (contactKey?: string) => void;
  stopSelecting: () => void;
};

/** The selection outlives a visit to the composer, and ends when the message has been sent. */
export const useSelectionMode = (): SelectionMode => {
  const store = useAppStore();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const isFocused = useIsFocused();
  const selection = useContactSelection();
  const [isSelecting, setIsSelecting] = useState(false);
  const { toggle, clear } = selection;

  const startSelecting = useCallback(
    (contactKey?: string) => {
      setIsSelecting(true);
      if (contactKey) toggle(contactKey);
    },
    [toggle]
  );

  const stopSelecting = useCallback(() => {
    setIsSelecting(false);
    clear();
  }, [clear]);

  useBackHandler(isSelecting && isFocused, stopSelecting);

  useEffect(
    () => store.startListening({ actionCreator: bulkBatchSent, effect: stopSelecting }),
    [store, stopSelecting]
  );

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting ? { display: "none" } : undefined });
  }, [navigation, isSelecting]);

  return { selection: isSelecting ? selection : undefined, startSelecting, stopSelecting };
};
