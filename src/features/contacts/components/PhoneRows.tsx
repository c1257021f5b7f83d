import Copy from "lucide-react-native/icons/copy";
import Phone from "lucide-react-native/icons/phone";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useDrawer } from "core/drawer";
import { useServices } from "core/services";
import type { DevicePhone } from "core/services/contacts";
import { ListRow } from "shared/components/ListRow";
import { formatPhoneText } from "shared/utils/phone-number";
import { showToast } from "shared/utils/toast";
import { selectPhoneRegions } from "store/contacts/selectors";
import { useAppSelector } from "store/hooks";

/** The platforms' own labels are lowercase, such as "mobile"; "iPhone" stays as it is. */
const formatLabel = (label: string) =>
  label.replace(/^[a-z](?=[a-z])/, (letter) => letter.toUpperCase()) || "Phone";

export const PhoneRows = ({ phones }: { phones: DevicePhone[] }) => {
  const { showMenu } = useDrawer();
  const { clipboard, links } = useServices();
  const [region] = useAppSelector(selectPhoneRegions);

  const copyNumber = async (text: string) => {
    await clipboard.copyText(text);
    showToast("Number copied");
  };

  const dialNumber = (text: string) =>
    links
      .openUrl(`tel:${encodeURIComponent(text)}`)
      .catch(() => showToast("This device can’t make phone calls.", { tone: "error" }));

  return phones.map(({ label, text }, index) => {
    const title = formatPhoneText(text, region);
    const actions = [
      { label: "Call with the Phone app", icon: Phone, onPress: () => dialNumber(text) },
      { label: "Copy number", icon: Copy, onPress: () => copyNumber(text) }
    ];
    return (
      <ListRow
        key={index}
        icon={Smartphone}
        title={title}
        subtitle={formatLabel(label)}
        onPress={() => showMenu({ title, actions })}
      />
    );
  });
};
