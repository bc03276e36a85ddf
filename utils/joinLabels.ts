/** Joins the non-empty labels with a middle dot. */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
