export const region = {
  title: 'My region',
  search: 'Search cities and districts',
  province: 'Province',
  detect: 'Use current location',
  privacy: 'Your location stays on this phone. Only the district is saved.',
  detected: 'Is this where you are?',
  confirm: 'Use this region',
  saved: 'Your current region',
  clear: 'Clear',
  failures: {
    denied: 'Location access is off. Choose your region below, or allow access in Settings.',
    unavailable: 'Your location could not be found. Turn on location services, or choose below.',
    notFound: 'No Korean district matches your location. Choose your region below.',
  },
  empty: {
    title: 'No matching region',
    message: 'Search for a city, county or district, such as Gangnam or Suwon.',
  },
};
