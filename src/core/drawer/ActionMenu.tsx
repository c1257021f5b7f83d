import Check from "lucide-react-native/icons/check";
import { Icon } from "shared/components/Icon";
import { ListRow } from "shared/components/ListRow";
import { useDrawer, type MenuOptions } from "./drawer-context";

export const ActionMenu = ({ header, actions }: Omit<MenuOptions, "title">) => {
  const { closeDrawer } = useDrawer();
  return (
    <>
      {header}
      {actions
        .filter((action) => action !== false)
        .map(({ label, description, icon, isDestructive, isSelected, onPress }, index) => (
          <ListRow
            key={index}
            role={isSelected === undefined ? "button" : "radio"}
            aria-checked={isSelected}
            title={label}
            subtitle={description}
            icon={icon}
            isDestructive={isDestructive}
            trailing={isSelected && <Icon icon={Check} color="accent" />}
            onPress={() => {
              closeDrawer();
              onPress();
            }}
          />
        ))}
    </>
  );
};
