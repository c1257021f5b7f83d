import { createContext, useContext, type ReactNode } from "react";
import type { IconComponent } from "shared/components/Icon";

export type DrawerOptions = {
  title?: string;
  /** Captured when the drawer opens, so a component that has state must hold it itself. */
  content: ReactNode;
  /** Runs once, however the drawer is closed or replaced. */
  onClose?: () => void;
};

export type MenuAction = {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  /** When defined, the action is a radio button with a check mark. */
  isSelected?: boolean;
  onPress: () => void;
};

export type MenuOptions = {
  title?: string;
  header?: ReactNode;
  /** False entries are skipped, so an action can be written as `condition && {…}`. */
  actions: (MenuAction | false)[];
};

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type Drawer = {
  openDrawer(options: DrawerOptions): void;
  closeDrawer(): void;
  showMenu(options: MenuOptions): void;
  /** Resolves to false when the drawer is cancelled or dismissed. */
  confirm(options: ConfirmOptions): Promise<boolean>;
};

export const DrawerContext = createContext<Drawer | null>(null);

export const useDrawer = (): Drawer => {
  const drawer = useContext(DrawerContext);
  if (!drawer) throw new Error("useDrawer was called outside DrawerProvider");
  return drawer;
};
