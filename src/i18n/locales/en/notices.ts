export const notices = {
  categories: {
    evacuation: 'Evacuation',
    weather: 'Weather',
    sediment_alert: 'Landslide risk',
    general: 'City news',
  },
  states: { expired: 'Expired', superseded: 'Replaced', lifted: 'Lifted' },
  levels: { info: 'Notice', advisory: 'Advisory', warning: 'Warning', emergency: 'Emergency' },
  weatherLevels: {
    info: 'Notice',
    advisory: 'Advisory',
    warning: 'Warning',
    emergency: 'Emergency',
  },
  orderLevel: 'Alert level {{alertLevel}}',
  equivalentLevel: 'Equivalent to level {{alertLevel}}',
  cancellation: 'Lifted',
  levelActions: {
    level1: 'Be ready for a possible disaster',
    level2: 'Check how you would evacuate',
    level3: 'Older people and anyone who needs more time: evacuate from dangerous places',
    level4: 'Everyone: evacuate from dangerous places',
    level5: 'Your life is in danger. Protect yourself now!',
  },
  drill: 'Drill',
  drillPrefix: '[Drill] ',
  places: {
    currentPosition: 'your location',
    around: 'Around {{placeNames}}',
    aroundWithArea: 'Around {{placeNames}} ({{areaName}})',
  },
  channels: {
    info: 'Notices and lifted alerts',
    advisory: 'Advisories',
    warning: 'Warnings (level 3)',
    emergency: 'Emergencies (levels 4 and 5)',
  },
} as const;
