export const watchAreas = {
  title: 'Watch areas',
  footnote:
    'You get the alerts for the 1 km square that each place is in. Notices for the whole city arrive wherever you are.',
  currentPosition: 'Where I am',
  addPlace: 'Add a place',
  placeCount: '{{placeCount}} of {{maxCount}}',
  allPlacesSaved: 'All {{maxCount}} places saved',
  limitReached: 'To add another place, delete one first.',
  nothingWatched:
    'No area is being watched, so you will not get local alerts, such as landslide warnings.',
  currentPositionStatus: {
    searching: 'Waiting for your position',
    unavailable: 'Turn on your phone’s location services',
    outsideJapan: 'You are outside Japan, so only saved places are watched',
  },
  location: {
    label: 'Location is not allowed',
    reason: 'Only your saved places are watched.',
  },
  backgroundLocation: {
    label: 'Background location',
    reason:
      'While the app is closed, alerts follow you and arrive sooner. This sends the city only your 1 km square.',
    settingsHint: 'In your phone’s settings, allow location at all times.',
    action: 'Allow background location',
    enabled: 'Background location is on',
  },
  foregroundService: {
    title: 'Watching for alerts where you are',
    body: 'You can turn this off under Watch areas in Settings.',
  },
  categories: {
    title: 'Notify me about',
    footnote: 'Anything you turn off still appears in Notices, without a notification.',
    evacuationOff: 'You will not be notified when the city tells you to evacuate.',
  },
  setup: {
    title: 'Set up alerts',
    introduction: 'Add your home or a relative’s home to get its alerts.',
    delayTitle: 'Alerts can be late',
    delayMessage:
      'While the app is closed, an alert can take 15 minutes or much longer to arrive. Keep your phone’s own emergency alerts turned on\n(緊急速報メール).',
    done: 'Done',
  },
  form: {
    addTitle: 'Add a place',
    editTitle: 'Edit place',
    label: 'Name',
    labelPlaceholder: 'e.g. Home',
    suggestions: { home: 'Home', parents: 'Parents’ home', work: 'Work', school: 'School' },
    location: 'Location',
    search: 'Search by facility or district',
    searchPlaceholder: 'Facility or district',
    searchHint: 'Choose a facility close to your place.',
    noResults: 'No facility matches. Try a school or a district name, or choose on the map.',
    mapHint: 'Search, or tap the map',
    noPack: 'The map and search need the offline data. You can download it in Settings.',
    useCurrentPosition: 'Use my current position',
    chosen: 'Location chosen',
    nearFacility: 'About {{distance}} from {{facilityName}}',
    atFacility: 'At {{facilityName}}',
    saved: 'Place saved',
    deleted: 'Place deleted',
    delete: 'Delete this place',
    deleteTitle: 'Delete this place?',
    deleteMessage: 'You will no longer get the alerts for “{{label}}”.',
  },
} as const;
