import type { ReactElement } from 'react';

import type { PermissionKind } from '@/types/device';

import { ChoiceRow } from './ChoiceRow';
import type { ControlProps } from './controlProps';

const PERMISSION_LABELS: Record<PermissionKind, string> = {
  location: 'Location',
  backgroundLocation: 'Background location',
  camera: 'Camera',
  notifications: 'Notifications',
};
const ANSWER_LABELS = { granted: 'Allow', denied: 'Deny' };

export function PermissionControls({
  preview: { updateDevice },
  state,
}: ControlProps): ReactElement {
  return (
    <section aria-label="Permissions">
      <h2>Permissions</h2>
      {(Object.keys(PERMISSION_LABELS) as PermissionKind[]).map((kind) => (
        <ChoiceRow
          key={kind}
          label={PERMISSION_LABELS[kind]}
          value={state.permissions[kind]}
          optionLabels={{ undetermined: 'Ask', ...ANSWER_LABELS }}
          onChange={(status) => updateDevice({ permissions: { [kind]: status } })}
        />
      ))}
      <ChoiceRow
        label="Answer when asked"
        value={state.promptResult}
        optionLabels={ANSWER_LABELS}
        onChange={(promptResult) => updateDevice({ promptResult })}
      />
    </section>
  );
}
