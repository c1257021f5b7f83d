import { memo, useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { Chip } from "shared/components/Chip";
import { selectContactGroups } from "store/contacts/selectors";
import { useAppSelector } from "store/hooks";
import { ALL_FILTER, BUILT_IN_FILTERS } from "../utils/list-items";

type Props = { filter: string; onChange: (filter: string) => void };

export const FilterChips = memo(function FilterChips({ filter, onChange }: Props) {
  const groups = useAppSelector(selectContactGroups);
  const scrollRef = useRef<ScrollView>(null);

  // "Show all contacts" selects the first chip, which may be scrolled out of view.
  useEffect(() => {
    if (filter === ALL_FILTER) scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [filter]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Filter"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {[...BUILT_IN_FILTERS, ...groups].map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === filter} onPress={() => onChange(id)} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs
  }
});
