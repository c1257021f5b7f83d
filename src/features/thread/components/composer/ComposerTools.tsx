import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import { memo } from "react";
import { ScheduleMeetingButton } from "features/calendar/components/ScheduleMeetingButton";
import { IconButton } from "shared/components/IconButton";

type Props = {
  conversationId: string;
  canAddPhotos: boolean;
  onAddPhotos: (source: "library" | "camera") => void;
};

/** Memoized, because the composer renders on every keystroke. */
export const ComposerTools = memo(function ComposerTools(props: Props) {
  const { conversationId, canAddPhotos, onAddPhotos } = props;
  const toolProps = { iconSize: 22, color: "textSecondary", disabled: !canAddPhotos } as const;
  return (
    <>
      <IconButton
        icon={ImageIcon}
        label="Choose photos"
        onPress={() => onAddPhotos("library")}
        {...toolProps}
      />
      <IconButton
        icon={Camera}
        label="Take a photo"
        onPress={() => onAddPhotos("camera")}
        {...toolProps}
      />
      <ScheduleMeetingButton conversationId={conversationId} />
    </>
  );
});
