export const ROLE_LABELS = {
  inventory: 'Inventory specialist',
  sales_manager: 'Sales manager',
  admin: 'Dealer admin',
};

export const STATUS_LABELS = {
  draft: 'Draft',
  published: 'Published',
  sold: 'Sold',
  archived: 'Archived',
};
