import { useController } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/SwitchRow';

interface FormSwitchRowProps {
  /** The path of a boolean in the enclosing FormProvider. */
  name: string;
  title: string;
  subtitle: string;
  /** Replaces `subtitle` while the switch is off. */
  offSubtitle?: string;
}

export function FormSwitchRow({
  name,
  title,
  subtitle,
  offSubtitle = subtitle,
}: FormSwitchRowProps) {
  const { value, onChange } = useController<Record<string, boolean>>({ name }).field;
  return (
    <SwitchRow
      title={title}
      subtitle={value ? subtitle : offSubtitle}
      value={value}
      onChange={onChange}
    />
  );
}
