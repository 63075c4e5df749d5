import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/form/TextField';

const MAX_QUERY_LENGTH = 100;

type FacilitySearchFieldProps = Pick<TextFieldProps, 'value' | 'onChangeText' | 'autoFocus'>;

export function FacilitySearchField(props: FacilitySearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      role="searchbox"
      label={t('map.search.fieldLabel')}
      isLabelHidden
      placeholder={t('map.search.fieldLabel')}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
    />
  );
}
