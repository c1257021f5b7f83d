import { useServices } from "core/services";
import { getPhoneRegion } from "shared/utils/phone-number";
import { useAppSelector } from "store/hooks";
import { selectOwnProfile } from "store/session/selectors";

/** The regions in which to read a number without a country code: the phone's, then the account's. */
export const usePhoneRegions = (): string[] => {
  const { locale } = useServices();
  const ownNumber = useAppSelector((state) => selectOwnProfile(state)?.phone_e164);
  return [locale.getSettings().region, getPhoneRegion(ownNumber)].filter(
    (region) => typeof region === "string"
  );
};
