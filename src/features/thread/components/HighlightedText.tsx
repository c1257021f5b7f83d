import { Text as NativeText } from "react-native";
import { createThemedStyles } from "core/theme";
import { Text, type TextProps } from "shared/components/Text";
import { findMatches, type TextRange } from "../utils/text-matches";
import { splitText } from "../utils/text-segments";

type Props = Omit<TextProps, "children"> & {
  text: string;
  query?: string;
  /** The ranges that the server matched; without them, `query` is matched here. */
  matches?: TextRange[];
};

export const HighlightedText = ({ text, query = "", matches, ...props }: Props) => {
  const styles = useHighlightStyles();
  return (
    <Text {...props}>
      {splitText(text, { matches: matches ?? findMatches(text, query) }).map((segment) =>
        segment.isMatch ? (
          <NativeText key={segment.start} testID="search-match" style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        )
      )}
    </Text>
  );
};

export const useHighlightStyles = createThemedStyles(({ colors }) => ({
  match: { backgroundColor: colors.highlight, color: colors.text }
}));
