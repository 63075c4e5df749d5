export const settings = {
  readiness: {
    ready: 'Ready for an emergency',
    checking: 'Checking your setup',
    fixCount_one: 'One thing to fix',
    fixCount_other: '{{count}} things to fix',
    lastContactAt: 'Last reached the city at {{time}}',
    noContact: 'City not reached yet',
    items: {
      offlineData: 'Offline data',
      notifications: 'Notifications',
      backgroundLocation: 'Background location',
      pushConnection: 'Live alerts',
      lastContact: 'Latest notices',
    },
    fixes: {
      offlineData: 'Get',
      notifications: 'Turn on',
      backgroundLocation: 'Allow',
      pushConnection: 'Connect',
      lastContact: 'Refresh',
    },
    fixLabel: '{{item}}: {{fix}}',
    problems: {
      offlineData: 'Needed to show the map and shelters.',
      notifications: 'Needed for alert sounds and banners.',
      evacuationOff: 'Evacuation notifications are off.',
      backgroundLocation: 'Lets alerts follow you while the app is closed.',
      pushConnection: 'Not connected to the city.',
      offline: 'Connect to Wi-Fi or mobile data.',
      lastContact: 'You may have missed some.',
    },
    enabled: 'On',
    connected: 'Connected',
    connecting: 'Connecting…',
    preparing: 'Preparing…',
    contactSucceeded: 'Your notices are up to date',
    contactFailed: 'Could not reach the city. Check your connection.',
    fixFailed: 'Could not change this. Please use your phone’s settings.',
    backgroundDelay:
      'If you quit the app, or the phone saves power, an alert can be 15 minutes late or more. Keep your phone’s emergency alerts (緊急速報メール) turned on.',
  },
  testNotification: {
    action: 'Send a test notification',
    title: 'Test notification',
    body: 'This is only a test. Alerts from the city will appear like this.',
    failed: 'Could not show the notification. Allow notifications in your phone’s settings.',
  },
  language: { title: 'Language / 言語', names: { ja: '日本語', en: 'English' } },
  appSection: 'This app',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    summary: 'Your city’s disaster app. Find shelters and check hazard maps, even with no signal.',
    disclaimer:
      'Hazard maps are estimates, and a disaster can go beyond them. Follow the city’s instructions and what you see around you.',
    dataTitle: 'Map and facility credits',
    city: 'City',
    dataVersion: 'Data version',
    baseMap: 'Map and walking routes',
    facilities: 'Shelters and AEDs',
    sampleData: 'This is sample data. Never use it for a real evacuation.',
    noPack: 'The credits appear once the offline data has been downloaded.',
    fontsTitle: 'Fonts and icons',
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your records stay on this phone',
    summary: 'There is no account, no analytics and no advertising.',
    sentTitle: 'What is sent to the city',
    sent: {
      token: {
        title: 'A push token',
        body: 'A random code for delivering alerts. It is not linked to your name or phone number.',
      },
      meshes: {
        title: '1 km map squares',
        body: 'The squares of your watch areas and of alerts still in force for you. The city keeps them with the token. Outside the city, your square is also used to download the map.',
      },
      weather: {
        title: 'Weather: your rough location',
        body: 'The forecast is requested for the centre of your 1 km square, not for your exact position.',
      },
      route: {
        title: 'Route: start and destination',
        body: 'Your exact position and destination are sent only while Route is open. They go without the token and are never logged or stored.',
      },
    },
    keptTitle: 'What stays on this phone',
    kept: {
      records: {
        title: 'Your records',
        body: 'Statuses, family contacts, check logs, favourites and place names. They are left out of backups, and leave the phone only when you share or export them.',
      },
      position: {
        title: 'Search, compass, camera',
        body: 'Nearby, hazard checks and the compass work on the phone. Nothing that the camera sees is saved or sent.',
      },
      categories: {
        title: 'Your notification choices',
        body: 'Categories are filtered on the phone. The city does not learn which are on, or what you read.',
      },
    },
    otherTitle: 'Also good to know',
    other: {
      mapComponent: {
        title: 'Your phone’s map component',
        body: 'The city’s map is drawn by Apple Maps (MapKit) on iPhone and by the Google Maps SDK on Android. These can contact Apple or Google under their own privacy policies.',
      },
      otherApps: {
        title: 'Calls, SMS and the message board',
        body: 'These open outside this app. Checking the message board copies the phone number to your clipboard.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Delete all data, in Settings, erases your records here and your token at the city. If you are offline, only the token is kept until the city can be reached.',
      },
    },
  },
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Your safety records, contacts, favourites, places, notices and maps will be deleted. Alerts stop until you set up again. This cannot be undone.',
    progress: 'Deleting your data',
    progressMessage: 'Keep the app open.\nIt will return to setup.',
    succeeded: 'All data deleted',
    failed: 'Some data could not be deleted. Please use Delete all data in Settings again.',
  },
} as const;
