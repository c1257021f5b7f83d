export const createFakeContactServices = () => ({});
