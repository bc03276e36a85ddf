import { IconLabel } from '@/components/ui/IconLabel';
import { useProposedLabel } from '@/hooks/proposals/useProposedLabel';
import type { Proposal } from '@/types/placeEditing';
import { joinLabels } from '@/utils/joinLabels';

export function ProposerLabel({ proposal }: { proposal: Proposal }) {
  const { proposerName, proposerEmail, submittedAt } = proposal;
  const label = joinLabels(useProposedLabel(submittedAt), proposerName, proposerEmail);
  return <IconLabel icon="person-outline" label={label} />;
}
