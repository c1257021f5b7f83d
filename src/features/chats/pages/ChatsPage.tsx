export const ChatsPage = () => null;
