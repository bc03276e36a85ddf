import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

/** By the form's `control`. Each promise resolves to whether every picked file reached the form. */
const pendingMedia = new WeakMap<object, Promise<boolean>>();

/** Makes the form of `control` wait with its submission until `preparation` has ended. */
export function trackMediaPreparation(control: object, preparation: Promise<boolean>): void {
  pendingMedia.set(control, preparation);
  void preparation.finally(() => pendingMedia.delete(control));
}

/** Validates and submits `form`, once the files that are being prepared have been added. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onValid: (values: Values) => void,
) {
  const { t } = useTranslation();
  const [isWaitingForMedia, setIsWaitingForMedia] = useState(false);
  const [deferredSubmitCount, setDeferredSubmitCount] = useState(0);

  // The fields of an added file have no rules until they have rendered.
  const submitRenderedFields = useEffectEvent(() => void form.handleSubmit(onValid)());
  useEffect(() => {
    if (deferredSubmitCount > 0) submitRenderedFields();
  }, [deferredSubmitCount]);

  async function submitForm(): Promise<void> {
    const preparation = pendingMedia.get(form.control);
    if (!preparation) return form.handleSubmit(onValid)();
    setIsWaitingForMedia(true);
    const isComplete = await preparation;
    setIsWaitingForMedia(false);
    if (isComplete) setDeferredSubmitCount((count) => count + 1);
    else toast.error(t('forms.media.notSent'));
  }

  return { submitForm, isWaitingForMedia };
}
