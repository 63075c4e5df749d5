import type { FakeDeviceState } from '../../fakes/fakeDevice';
import type { Preview } from '../createPreview';

export interface ControlProps {
  preview: Preview;
  state: FakeDeviceState;
}
