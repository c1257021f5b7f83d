export { useDrawer, type ConfirmOptions, type Drawer, type MenuAction } from "./drawer-context";
export { DrawerProvider } from "./DrawerProvider";
