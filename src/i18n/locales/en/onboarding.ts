export const onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  otherLanguage: '日本語',
  skip: 'Skip',
  later: 'Later',
  continueToApp: 'Continue',
  location: {
    title: 'Find the nearest\nevacuation site',
    message: 'Your location is used to find the shelters, AEDs and hazards near you.',
    note: 'The city does not record where you go.',
    allow: 'Allow location',
  },
  camera: {
    title: 'See the way\nwith your camera',
    message: 'Hold up your phone to see the direction and distance of nearby shelters.',
    note: 'Camera images are never saved or sent.',
    allow: 'Allow camera',
  },
  notifications: {
    title: 'Know when it is\ntime to evacuate',
    message: 'Get the city’s evacuation, weather and landslide alerts.',
    note: 'While the app is closed, alerts can be 15 minutes late or more. Also follow TV, radio and emergency alerts.',
    allow: 'Allow notifications',
  },
  download: {
    title: 'Find your way\nwith no signal',
    message: 'Save maps and shelters to this phone.',
    progressMessage: 'You can continue while it downloads.',
  },
  ready: {
    title: 'You are ready',
    message: 'The map, shelters and hazard maps now work with no signal.',
    note: 'Saved to this phone: {{size}}',
  },
} as const;
