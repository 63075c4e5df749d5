export const dataPack = {
  missing: {
    title: 'Offline data is needed',
    message: 'Download it to find shelters even when you have no signal.',
  },
  damaged: {
    title: 'Offline data cannot be read',
    message: 'It needs to be downloaded again.',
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
    message: 'The download starts on Wi-Fi while the app is open.',
  },
  offline: {
    title: 'No connection',
    message: 'Connect to Wi-Fi or mobile data.',
    pendingMessage: 'The download starts once you are online.',
  },
  failures: {
    network: {
      title: 'Could not reach the city',
      message: 'Check your connection. The app will try again by itself.',
    },
    storage: {
      title: 'Not enough free space',
      message: 'Remove some photos or apps, then try again.',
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
    newRelease: '{{date}} data ({{size}})',
    wifiOnly: 'Update on Wi-Fi only',
    wifiOnlyDescription: 'Maps outside the city still use a little mobile data.',
    currentDataKept: 'The current data works until the update is complete.',
  },
} as const;
