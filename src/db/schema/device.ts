export const DEVICE_SCHEMA = '';
