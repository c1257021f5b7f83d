import { View, type ViewProps } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import { Touchable } from "./Touchable";

type Props = ViewProps & { onPress?: () => void };

export const Card = ({ onPress, style, ...props }: Props) => {
  const styles = useStyles();
  if (!onPress) return <View {...props} style={[styles.card, style]} />;
  return (
    <Touchable
      {...props}
      feedback="highlight"
      onPress={() => onPress()}
      style={[styles.card, style]}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface
  }
}));
