import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { SectionHeader } from "shared/components/SectionHeader";
import { SegmentedControl } from "shared/components/SegmentedControl";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectThemePreference } from "store/settings/selectors";
import { themeChanged } from "store/settings/slice";

const OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" }
] as const;

export const ThemeSection = () => {
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);
  return (
    <>
      <SectionHeader title="Theme" />
      <SegmentedControl
        label="Theme"
        options={OPTIONS}
        value={preference}
        onChange={(theme) => dispatch(themeChanged(theme))}
        style={styles.control}
      />
    </>
  );
};

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs }
});
