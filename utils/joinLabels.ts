/** Joins the non-empty labels with a middle dot. */
export function joinLabels(...labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
