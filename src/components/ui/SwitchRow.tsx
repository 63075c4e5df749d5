import type { ReactElement } from 'react';

import { RowContent, type RowContentProps } from './RowContent';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'icon' | 'description'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isChecked,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      accessibilityLabel={content.label}
      accessibilityHint={content.description}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}>
      <RowContent {...content} trailing={<SwitchIndicator isChecked={isChecked} />} />
    </Touchable>
  );
}
