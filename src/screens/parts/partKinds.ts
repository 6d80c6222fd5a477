export const PART_KINDS = ['filter', 'part'] as const;

export const PART_KIND_DISPLAY = {
  filter: { label: 'Filter', sectionTitle: 'Filters', icon: 'funnel-outline' },
  part: { label: 'Part', sectionTitle: 'Parts', icon: 'cog-outline' },
} as const;
