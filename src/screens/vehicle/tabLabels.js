export const TAB_LABELS = {
  overview: 'Overview',
  photos: 'Photos',
  pricing: 'Pricing',
  specs: 'Specs',
  payments: 'Payments',
};
