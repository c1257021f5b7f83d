import type { PageProps } from "core/navigation/routes";
import { ContactPicker } from "../components/ContactPicker";

export const BulkRecipientsPage = ({ navigation }: PageProps<"BulkRecipients">) => (
  <ContactPicker
    title="Recipients"
    submitLabel="Next"
    onSubmit={(contactKeys) => navigation.navigate("BulkComposer", { contactKeys })}
  />
);
