import type { AvatarProps } from "shared/components/Avatar";
import type { Contact } from "store/contacts/types";

/** The tint follows the account, so that a person looks the same here and in Chats. */
export const getAvatarProps = ({ account, name }: Contact): AvatarProps => ({
  id: account?.userId ?? name,
  name,
  photoPath: account?.avatarPath
});
