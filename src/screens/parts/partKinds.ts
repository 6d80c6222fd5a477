export const PART_KINDS = ['filter', 'part'] as const;

export const PART_KIND_DISPLAY = {
  filter: { sectionTitle: 'Filters', icon: 'funnel-outline' },
  part: { sectionTitle: 'Parts', icon: 'cog-outline' },
} as const;
