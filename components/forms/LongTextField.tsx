import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { isTooLong } from '@/utils/tourAuthoring/validateTour';

/** A multi-line field that shows an error while its text exceeds `characterLimit`. */
export function LongTextField({ error, ...props }: TextFieldProps & { characterLimit: number }) {
  const { t } = useTranslation();
  const lengthError = isTooLong(props.value, props.characterLimit)
    ? t('tourAuthoring.fields.tooLong', { max: props.characterLimit })
    : null;
  return <TextField multiline {...props} error={lengthError ?? error} />;
}
