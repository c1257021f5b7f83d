import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Calendar from "lucide-react-native/icons/calendar";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import Users from "lucide-react-native/icons/users";
import { View } from "react-native";
import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from "core/theme";
import { CountBadge } from "shared/components/CountBadge";
import { Icon, type IconComponent } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { selectTotalUnreadCount } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import type { TabRoutes } from "./routes";

const ICONS: Record<keyof TabRoutes, IconComponent> = {
  Chats: MessageSquare,
  Calls: Phone,
  Contacts: Users,
  Calendar
};

export const TabBar = ({ state, descriptors, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles();
  const unreadCount = useAppSelector(selectTotalUnreadCount);

  // A page hides the bar while it shows its own, as Contacts does during a selection.
  const focusedOptions = descriptors[state.routes[state.index]?.key ?? ""]?.options;
  if (focusedOptions?.tabBarStyle) return null;

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "text" : "textMuted";
        const badgeCount = name === "Chats" ? unreadCount : 0;
        const selectTab = () => {
          const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              <Icon
                icon={ICONS[name as keyof TabRoutes]}
                size={24}
                color={color}
                strokeWidth={isSelected ? 2.4 : 1.8}
              />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <Text
              color={color}
              weight={isSelected ? "bold" : "medium"}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minHeight: 52,
    paddingTop: spacing.sm
  },
  badge: { position: "absolute", top: -5, left: 15 },
  label: { fontSize: 11, lineHeight: 16 }
}));
