export const createFakePlatformServices = () => ({});
