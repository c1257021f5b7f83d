import { useMemo, useRef, useState, type PropsWithChildren } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { dismissToast } from "shared/utils/toast";
import { ActionMenu } from "./ActionMenu";
import { Confirmation } from "./Confirmation";
import { DrawerContext, type Drawer, type DrawerOptions } from "./drawer-context";
import { DrawerSheet } from "./DrawerSheet";

/** A closed sheet stays mounted until it has slid off the screen. */
type Sheet = DrawerOptions & { id: number; isOpen: boolean };

export const DrawerProvider = ({ children }: PropsWithChildren) => {
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const pendingOnClose = useRef<DrawerOptions["onClose"]>(undefined);

  const drawer = useMemo<Drawer>(() => {
    const replaceOnClose = (onClose?: () => void) => {
      const previous = pendingOnClose.current;
      pendingOnClose.current = onClose;
      previous?.();
    };

    const openDrawer = (options: DrawerOptions) => {
      Keyboard.dismiss();
      // A toast is drawn above the drawer and would cover its first rows.
      dismissToast();
      replaceOnClose(options.onClose);
      setSheet((previous) => ({ ...options, id: (previous?.id ?? 0) + 1, isOpen: true }));
    };

    const closeDrawer = () => {
      Keyboard.dismiss();
      setSheet((current) => current && { ...current, isOpen: false });
      replaceOnClose();
    };

    return {
      openDrawer,
      closeDrawer,
      showMenu: ({ title, ...menu }) => openDrawer({ title, content: <ActionMenu {...menu} /> }),
      confirm: ({ title, ...confirmation }) =>
        new Promise((resolve) =>
          openDrawer({
            title,
            content: <Confirmation {...confirmation} onConfirm={() => resolve(true)} />,
            onClose: () => resolve(false)
          })
        )
    };
  }, []);

  return (
    <DrawerContext value={drawer}>
      {/* Without collapsable={false}, toggling aria-hidden would re-parent the native navigator. */}
      <View collapsable={false} aria-hidden={sheet?.isOpen} style={styles.content}>
        {children}
      </View>
      {sheet && (
        <DrawerSheet
          key={sheet.id}
          title={sheet.title}
          isOpen={sheet.isOpen}
          onDismiss={drawer.closeDrawer}
          onClosed={() => setSheet((current) => (current?.id === sheet.id ? null : current))}
        >
          {sheet.content}
        </DrawerSheet>
      )}
    </DrawerContext>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });
