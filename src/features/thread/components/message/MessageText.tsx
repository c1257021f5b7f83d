import { useMemo } from "react";
import { Text as NativeText } from "react-native";
import { useServices } from "core/services";
import { createThemedStyles } from "core/theme";
import { Text } from "shared/components/Text";
import { showToast } from "shared/utils/toast";
import { getTextDirection, isEmojiOnly } from "../../utils/text-appearance";
import { findMatches } from "../../utils/text-matches";
import { findLinks, splitText } from "../../utils/text-segments";
import { useHighlightStyles } from "../HighlightedText";

type Props = {
  text: string;
  isEdited?: boolean;
  searchQuery?: string;
  /** Offered to screen readers, which cannot long-press the row around the text. */
  onOpenMenu: () => void;
};

export const MENU_ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Message options" }];

export const MessageText = ({ text, isEdited, searchQuery = "", onOpenMenu }: Props) => {
  const styles = useStyles();
  const highlightStyles = useHighlightStyles();
  const { links } = useServices();
  const segments = useMemo(
    () => splitText(text, { links: findLinks(text), matches: findMatches(text, searchQuery) }),
    [text, searchQuery]
  );

  const openLink = (href: string) =>
    links.openUrl(href).catch(() => showToast("That link couldn’t be opened.", { tone: "error" }));

  return (
    <Text
      accessibilityActions={MENU_ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onOpenMenu}
      style={[styles[getTextDirection(text)], isEmojiOnly(text) && styles.emoji]}
    >
      {segments.map(({ text: content, start, href, isMatch }) =>
        href || isMatch ? (
          <NativeText
            key={start}
            testID={isMatch ? "search-match" : undefined}
            {...(href && { role: "link", onPress: () => openLink(href), onLongPress: onOpenMenu })}
            style={[!!href && styles.link, isMatch && highlightStyles.match]}
          >
            {content}
          </NativeText>
        ) : (
          content
        )
      )}
      {isEdited && (
        <Text variant="caption" color="textMuted">
          {" (edited)"}
        </Text>
      )}
    </Text>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  ltr: { writingDirection: "ltr" },
  rtl: { writingDirection: "rtl", textAlign: "right" },
  emoji: { fontSize: 34, lineHeight: 44 },
  link: { color: colors.accent, textDecorationLine: "underline" }
}));
