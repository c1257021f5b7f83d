import { Avatar } from "shared/components/Avatar";
import { useAppSelector } from "store/hooks";
import { selectDisplayName, selectProfile } from "store/profiles/selectors";

type Props = { userId: string | null; size: number };

export const UserAvatar = ({ userId, size }: Props) => {
  const profile = useAppSelector((state) => selectProfile(state, userId));
  const name = useAppSelector((state) => selectDisplayName(state, userId));
  return (
    <Avatar
      id={userId ?? ""}
      name={profile ? name : ""}
      photoPath={profile?.avatar_path}
      size={size}
    />
  );
};
