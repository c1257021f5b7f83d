export const createFakeDeviceServices = () => ({});
