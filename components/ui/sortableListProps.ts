/** Props for a `Sortable.Grid` that is a single column, reordered by drag handles. */
export const SORTABLE_LIST_PROPS = {
  customHandle: true,
  columns: 1,
  overDrag: 'vertical',
  activeItemScale: 1.02,
  dragActivationDelay: 0,
  // Activation takes one frame. The default of 5 points cancels a drag that starts quickly.
  dragActivationFailOffset: 200,
} as const;
