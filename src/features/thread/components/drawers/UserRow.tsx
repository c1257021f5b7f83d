import type { ReactNode } from "react";
import { PersonRow } from "shared/components/PersonRow";
import { useAppSelector } from "store/hooks";
import { selectDisplayName, selectProfile } from "store/profiles/selectors";

type Props = { userId: string; subtitle?: string; trailing?: ReactNode; onPress?: () => void };

export const UserRow = ({ userId, ...props }: Props) => {
  const name = useAppSelector((state) => selectDisplayName(state, userId));
  const photoPath = useAppSelector((state) => selectProfile(state, userId)?.avatar_path);
  return <PersonRow id={userId} name={name} photoPath={photoPath} {...props} />;
};
