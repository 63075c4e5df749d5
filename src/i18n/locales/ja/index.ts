import { alerts } from './alerts';
import { common } from './common';
import { dataPack } from './dataPack';
import { facility } from './facility';
import { guidance } from './guidance';
import { hazards } from './hazards';
import { map } from './map';
import { notices } from './notices';
import { onboarding } from './onboarding';
import { safety } from './safety';
import { settings } from './settings';
import { watchAreas } from './watchAreas';
import { weather } from './weather';

export const ja = {
  alerts,
  common,
  dataPack,
  facility,
  guidance,
  hazards,
  map,
  notices,
  onboarding,
  safety,
  settings,
  watchAreas,
  weather,
};
