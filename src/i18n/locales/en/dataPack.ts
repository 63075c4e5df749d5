export const dataPack = {
  missing: {
    title: 'Offline data is needed',
    message: 'Download it to see the map, shelters and hazards, even with no signal.',
  },
  damaged: {
    title: 'Offline data cannot be read',
    message: 'The data on this phone may be damaged. Please download it again.',
  },
  download: 'Download',
  downloadWhenOnline: 'Download when online',
  useMobileData: 'Use mobile data',
  waitForWifi: 'Wait for Wi-Fi',
  downloadSize: 'Download size: {{size}}',
  unknownDownloadSize: 'Download size: up to about 40 MB',
  stages: { downloading: 'Downloading…', unpacking: 'Saving to this phone…' },
  receivedSize: '{{received}} of {{total}}',
  waitingForWifi: {
    title: 'Waiting for Wi-Fi',
    message: 'On Wi-Fi, the download starts by itself while this app is open.',
  },
  offline: {
    title: 'No connection',
    message: 'Connect to Wi-Fi or mobile data.',
    pendingMessage: 'The download starts by itself when you are back online.',
  },
  failures: {
    network: {
      title: 'Could not reach the city',
      message: 'Check your connection. The app will also try again by itself.',
    },
    storage: {
      title: 'Not enough free space',
      message: 'Remove photos or apps that you do not need, then try again.',
    },
    corrupt: {
      title: 'The download was damaged',
      message: 'It was not used. The app will try again by itself.',
    },
    unsupportedFormat: {
      title: 'Please update this app',
      message: 'The city’s latest data needs a newer version of the app.',
    },
  },
  settings: {
    title: 'Offline data',
    date: 'Published',
    notInstalled: 'Not downloaded',
    unreadable: 'Cannot be read',
    contents: 'Maps and shelters',
    checkForUpdate: 'Check for an update',
    checking: 'Checking…',
    upToDate: 'Up to date',
    updateNow: 'Update now',
    newRelease: 'New data from {{date}} ({{size}})',
    wifiOnly: 'Update on Wi-Fi only',
    wifiOnlyDescription: 'Small maps outside the city still use mobile data.',
    currentDataKept: 'You can keep using the current data until the update is complete.',
  },
} as const;
