import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { spacing } from "core/theme";
import { Avatar } from "shared/components/Avatar";
import { Text } from "shared/components/Text";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";
import { selectCallAvatar } from "store/calls/selectors";
import { useAppSelector } from "store/hooks";

/** Who the call is with, above the lines that `children` add. */
export const CallIdentity = ({ children }: PropsWithChildren) => {
  const avatar = useAppSelector(selectCallAvatar, shallowEqual);
  const isCompact = useIsCompactHeight();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, !isCompact && styles.aboveCenter]}
      alwaysBounceVertical={false}
    >
      <Avatar {...avatar} size={96} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" weight="semibold" align="center" numberOfLines={3}>
          {avatar.name}
        </Text>
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.lg
  },
  aboveCenter: { paddingBottom: spacing.page * 2 },
  texts: { alignSelf: "stretch", alignItems: "center", gap: spacing.sm }
});
