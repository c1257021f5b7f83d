export const createFakeCallServices = () => ({});
