export const alerts = {
  list: {
    allCategories: 'All',
    updatedAt: 'Updated {{time}}',
    refresh: 'Refresh',
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    justNow: 'Just now',
    minutesAgo: '{{minuteCount}} min ago',
    yesterday: 'Yesterday {{time}}',
    loading: 'Checking for notices…',
    offlineWarning: 'You are offline. Newer notices may be missing.',
    failedWarning: 'Could not refresh. Newer notices may be missing.',
    showAll: 'Show all notices',
    empty: {
      title: 'No notices',
      message: 'Evacuation orders, weather warnings and news from the city will appear here.',
    },
    filtered: {
      title: 'None in this category',
      message: 'There are notices in other categories.',
    },
    offline: {
      title: 'You are offline',
      message:
        'Notices will arrive when you reconnect. Until then, listen to the radio and the city’s loudspeakers.',
    },
    failed: {
      title: 'Could not get notices',
      message:
        'There may be notices that you have not received. Try again, and check the radio or television.',
    },
  },
  detail: {
    title: 'Notice',
    drill: 'This is a drill, not a real emergency.',
    ended: {
      expired: 'This notice has expired.',
      superseded: 'This notice has been replaced.',
      lifted: 'This notice has been lifted.',
    },
    openSuccessor: 'Read the newer notice',
    bodyTitle: 'Full text',
    japaneseOnly: 'Published in Japanese only.',
    issuedAt: 'Issued',
    expiresAt: 'Valid until',
    area: 'Area',
    hazards: 'Hazards',
    showOnMap: 'Show on map',
    missing: {
      title: 'This notice is no longer stored',
      message: 'Notices are kept for 90 days. The list has the current ones.',
      openList: 'Open the list',
    },
  },
  banner: {
    subjects: {
      level3: 'Evacuation of the Elderly, etc.',
      level4: 'Evacuation Instruction',
      level5: 'Emergency Safety Measures',
      sediment: 'Landslide risk',
      tsunami: 'Tsunami',
    },
    tsunamiOrder: 'Tsunami: {{orderName}}',
    hiddenCount: '+{{hiddenCount}}',
    showMore: 'Show {{hiddenCount}} more',
    showFewer: 'Show fewer',
  },
  advice: {
    title: 'Where to evacuate',
    instructions: {
      upperFloor:
        'If it is already dangerous outside, go to an upper floor or a sturdy building nearby.',
      upperFloorNow:
        'If it is dangerous outside, go to an upper floor or a sturdy building nearby now.',
      highGround: 'Go to high ground or a tsunami evacuation building now.',
    },
    placePrefix: '{{placeName}}: ',
    positionHazard: 'Predicted here: {{hazard}}',
    placeHazard: '{{placeName}} (predicted): {{hazard}}',
    tsunamiNotMapped: 'Tsunami zones are not on this map',
    nearestFor: 'Nearest place to go ({{hazards}})',
    onlyIfPossible: 'Only if you can get there',
    noDestination: 'No suitable facility is available',
    noDestinationMessage: 'Follow the city’s instructions.',
    noPack: 'Download the offline data on the Map to see where to go.',
    routes: {
      flood: 'Route: avoid flood',
      sediment: 'Route: avoid landslide',
      shortest: 'Shortest route',
    },
    moreUrgent: 'More urgent notice',
    notCovered: 'Your location and saved places are outside the area of this notice.',
    coverageUnknown: 'Cannot tell if you are in this area. If you are, follow this notice.',
    findFacilities: 'Find a place to go',
  },
  target: {
    closed: 'Closed (as of {{time}})',
    full: 'Full (as of {{time}})',
    notListed: 'Not listed for the current hazard: {{hazards}}.',
    notStated: 'Not stated whether it suits the current hazard: {{hazards}}.',
  },
} as const;
