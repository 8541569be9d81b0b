export const gyms = {};
