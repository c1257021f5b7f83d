import { useMemo } from "react";
import { useServices } from "core/services";
import { createDateFormat, type DateFormat } from "shared/utils/date-format";
import { useToday } from "./use-current-time";

export const useDateFormat = (): DateFormat => {
  const { locale } = useServices();
  const today = useToday();
  return useMemo(() => createDateFormat(locale.getSettings(), today), [locale, today]);
};
