export const facility = {
  types: {
    shelter: 'Evacuation shelter',
    emergency_shelter: 'Emergency evacuation site',
    aed: 'AED',
  },
  shortTypes: { shelter: 'Shelter', emergency_shelter: 'Emergency site', aed: 'AED' },
  hazardTypes: {
    flood: 'Flood',
    sediment: 'Landslide',
    earthquake: 'Earthquake',
    tsunami: 'Tsunami',
    fire: 'Fire',
    inland_flood: 'Inland flood',
  },
  openStatuses: { unknown: 'Status unknown', open: 'Open', closed: 'Closed', full: 'Full' },
} as const;
