const ROLES_BY_PERMISSION = {
  viewDealerCost: ['sales_manager', 'admin'],
  manageLocation: ['admin'],
  manageTeam: ['admin'],
  manageWebsite: ['admin'],
  importInventory: ['admin'],
  exportInventory: ['inventory', 'sales_manager', 'admin'],
};

/** Decides what the app offers to `role`. The server enforces the same permissions. */
export function hasPermission(role, permission) {
  return ROLES_BY_PERMISSION[permission].includes(role);
}
