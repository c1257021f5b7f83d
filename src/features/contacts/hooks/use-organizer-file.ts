import { formatCount } from "shared/utils/text";
import { showToast } from "shared/utils/toast";
import type { ExportFileError } from "store/contacts/export-file";
import { exportOrganizer, importOrganizer } from "store/contacts/thunks";
import type { Organizer } from "store/contacts/types";
import { useAppDispatch } from "store/hooks";

const ERROR_MESSAGES: Record<ExportFileError, string> = {
  invalid: "That isn’t a Kithline contacts file. Nothing was changed.",
  too_large: "That file is over 2 MB, which is too large to import. Nothing was changed.",
  newer_version: "That file is from a newer version of Kithline. Update the app to import it."
};

const formatImportSummary = ({ groups, records }: Organizer): string => {
  const parts = [
    groups.length > 0 && formatCount(groups.length, "group"),
    records.length > 0 && `details for ${formatCount(records.length, "contact")}`
  ].filter(Boolean);
  return parts.length > 0 ? `Imported ${parts.join(" and ")}` : "That file has nothing to import.";
};

const showError = (message: string) => showToast(message, { tone: "error" });

export const useOrganizerFile = (): Record<"exportFile" | "importFile", () => Promise<void>> => {
  const dispatch = useAppDispatch();

  const exportFile = async () => {
    try {
      await dispatch(exportOrganizer());
    } catch {
      showError("Couldn’t create the file. Free up some storage and try again.");
    }
  };

  const importFile = async () => {
    try {
      const result = await dispatch(importOrganizer());
      if (typeof result === "string") {
        showError(ERROR_MESSAGES[result]);
      } else if (result) {
        showToast(formatImportSummary(result), { tone: "success" });
      }
    } catch {
      showError("Couldn’t read that file. Nothing was changed.");
    }
  };

  return { exportFile, importFile };
};
