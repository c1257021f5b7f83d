import Delete from "lucide-react-native/icons/delete";
import { View } from "react-native";
import { useServices } from "core/services";
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from "core/theme";
import { Icon, type IconComponent } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";

const DIGIT_ROWS = ["123", "456", "789"];

export type ExtraKey = { icon: IconComponent; label: string; onPress: () => void };

type Props = {
  disabled: boolean;
  extraKey?: ExtraKey;
  onDigit: (digit: string) => void;
  onDelete: () => void;
};

export const Keypad = ({ disabled, extraKey, onDigit, onDelete }: Props) => {
  const styles = useStyles();
  const { haptics } = useServices();
  const isCompact = useIsCompactHeight();
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => {
        haptics.play("selection");
        onDigit(digit);
      }}
      style={[keyStyle, styles.digitKey]}
    >
      <Text variant="title" weight="medium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {digit}
      </Text>
    </Touchable>
  );

  const renderIconKey = ({ icon, label, onPress }: ExtraKey) => (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={keyStyle}>
      <Icon icon={icon} size={26} color="textSecondary" strokeWidth={1.75} />
    </Touchable>
  );

  return (
    <View style={[styles.keypad, disabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
        {renderDigitKey("0")}
        {renderIconKey({ icon: Delete, label: "Delete digit", onPress: onDelete })}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  key: { flex: 1, height: 64, alignItems: "center", justifyContent: "center" },
  compactKey: { height: 48 },
  digitKey: { borderRadius: radius.card, backgroundColor: colors.surfaceStrong },
  disabled: { opacity: 0.4 }
}));
