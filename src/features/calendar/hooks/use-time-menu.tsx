import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Clock from "lucide-react-native/icons/clock";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";
import { DateTime } from "luxon";
import { useDrawer } from "core/drawer";
import { useDateFormat } from "shared/hooks/use-date-format";
import { CustomTimeForm } from "../components/CustomTimeForm";
import { getQuickTimes } from "../utils/default-times";

const ICONS = { hour: Clock, evening: Sunset, tomorrow: Sunrise };

/** Returns a function that asks for a time in the future. */
export const useTimeMenu = (): ((title: string, onChoose: (time: DateTime) => void) => void) => {
  const { showMenu, openDrawer } = useDrawer();
  const { formatTime } = useDateFormat();

  return (title, onChoose) =>
    showMenu({
      title,
      actions: [
        ...getQuickTimes(DateTime.now()).map(({ key, label, time }) => ({
          label,
          description: formatTime(time),
          icon: ICONS[key],
          onPress: () => onChoose(time)
        })),
        {
          label: "Choose a time",
          icon: CalendarClock,
          onPress: () => openDrawer({ title, content: <CustomTimeForm onChoose={onChoose} /> })
        }
      ]
    });
};
