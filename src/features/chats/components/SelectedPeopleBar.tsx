import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from "core/theme";
import { Button, type ButtonProps } from "shared/components/Button";
import { Chip } from "shared/components/Chip";
import { Text } from "shared/components/Text";
import type { Person } from "../utils/people";

type Props = {
  people: Person[];
  /** Follows the chips while `submitButton` is disabled. */
  hint: string;
  submitButton: ButtonProps;
  onRemove: (person: Person) => void;
};

/** A single row, so that search results stay visible above the keyboard of a small phone. */
export const SelectedPeopleBar = ({ people, hint, submitButton, onRemove }: Props) => {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
        contentContainerStyle={styles.chips}
      >
        {people.map((person) => (
          <Chip
            key={person.id}
            label={person.name}
            aria-label={`Remove ${person.name}`}
            trailingIcon={X}
            onPress={() => onRemove(person)}
          />
        ))}
        {submitButton.disabled && (
          <Text variant="label" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {hint}
          </Text>
        )}
      </ScrollView>
      <Button {...submitButton} style={styles.button} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  },
  chips: { alignItems: "center", gap: spacing.md, paddingLeft: spacing.gutter },
  button: { minWidth: 72 }
}));
