/** Returns the FlashList props that open a list at `matchedIndex`, or at its top for -1. */
export function getMatchScrollProps(matchedIndex: number) {
  const isScrolled = matchedIndex > 0;
  return {
    initialScrollIndex: isScrolled ? matchedIndex : undefined,
    // Rows above the match have estimated heights until they are measured. At the top of a list,
    // holding the position would instead hide a newly inserted first row.
    maintainVisibleContentPosition: { disabled: !isScrolled },
  };
}
