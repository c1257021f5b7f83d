import type { PageProps } from "core/navigation/routes";
import { DarkThemeProvider } from "core/theme";
import { useAppSelector } from "store/hooks";
import { MissingMessage } from "../components/MissingMessage";
import { PhotoViewer } from "../components/PhotoViewer";
import { selectListedMessage } from "../utils/thread-selectors";

export const PhotoViewerPage = ({ route }: Pick<PageProps<"PhotoViewer">, "route">) => {
  const message = useAppSelector((state) => selectListedMessage(state, route.params));
  return (
    <DarkThemeProvider>
      {message?.photo ? (
        <PhotoViewer message={message} photo={message.photo} />
      ) : (
        <MissingMessage title="Photo" />
      )}
    </DarkThemeProvider>
  );
};
