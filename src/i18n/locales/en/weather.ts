export const weather = {
  title: 'Hourly weather',
  sources: {
    position: 'Near you',
    cityHall: 'Near city hall',
    previous: 'For an earlier location',
  },
  fetchedAt: 'as of {{time}}',
  stale: 'May be out of date',
  spokenHour:
    '{{time}}, {{symbol}}, {{tempC}}°C, precipitation {{precipMm}} mm, wind {{windMs}} m/s',
  symbols: {
    clear: 'Clear',
    partly_cloudy: 'Some cloud',
    cloudy: 'Cloudy',
    fog: 'Fog',
    rain: 'Rain',
    heavy_rain: 'Heavy rain',
    thunder: 'Thunder',
    sleet: 'Sleet',
    snow: 'Snow',
  },
  unavailable: {
    loading: 'Getting the forecast…',
    offline: 'You are offline. The forecast will appear when you reconnect.',
    notPublished: 'The city has no forecast for this area.',
    failed: 'Could not get the forecast. The app will try again shortly.',
  },
} as const;
