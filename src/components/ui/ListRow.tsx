import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  /** Makes the whole row a button, with a chevron unless `trailing` is set. */
  onPress?: () => void;
}

export function ListRow({ onPress, ...content }: ListRowProps): ReactElement {
  if (!onPress) return <RowContent {...content} />;

  const { label, value, description } = content;
  return (
    <Touchable
      accessibilityLabel={[label, value, description].filter(Boolean).join(', ')}
      onPress={() => onPress()}>
      <RowContent trailing={<Icon name="chevron-forward" color="textSecondary" />} {...content} />
    </Touchable>
  );
}
