import { hasPermission } from '../constants/roles';
import ActivityScreen from '../screens/activity/ActivityScreen';
import TeamScreen from '../screens/admin/TeamScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import WhatsNewScreen from '../screens/feed/WhatsNewScreen';
import VehicleListScreen from '../screens/inventory/VehicleListScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SyncScreen from '../screens/sync/SyncScreen';
import ImportExportScreen from '../screens/transfer/ImportExportScreen';
import WebsiteScreen from '../screens/website/WebsiteScreen';

/** The top-level screens. `menus` names where each one is listed. */
const DESTINATIONS = [
  {
    name: 'Inventory',
    label: 'Inventory',
    icon: 'car-multiple',
    component: VehicleListScreen,
    menus: ['tabBar', 'drawer'],
  },
  {
    name: 'WhatsNew',
    label: "What's New",
    icon: 'bullhorn-outline',
    component: WhatsNewScreen,
    menus: ['tabBar'],
  },
  {
    name: 'Settings',
    label: 'Settings',
    icon: 'cog-outline',
    component: SettingsScreen,
    menus: ['tabBar'],
  },
  {
    name: 'Dashboard',
    label: 'Dashboard',
    icon: 'view-dashboard-outline',
    component: DashboardScreen,
    menus: ['drawer'],
  },
  {
    name: 'Activity',
    label: 'Activity',
    icon: 'history',
    component: ActivityScreen,
    menus: ['drawer'],
  },
  {
    name: 'Sync',
    label: 'Sync',
    icon: 'cloud-upload-outline',
    component: SyncScreen,
    menus: ['drawer'],
  },
  {
    name: 'Team',
    label: 'Team',
    icon: 'account-multiple-outline',
    component: TeamScreen,
    menus: ['drawer'],
    permission: 'manageTeam',
  },
  {
    name: 'Website',
    label: 'Website',
    icon: 'web',
    component: WebsiteScreen,
    menus: ['drawer'],
    permission: 'manageWebsite',
  },
  {
    name: 'ImportExport',
    label: 'Import and export',
    icon: 'swap-vertical',
    component: ImportExportScreen,
    menus: ['drawer'],
    permission: 'exportInventory',
  },
];

export function getDestinations(role) {
  return DESTINATIONS.filter(({ permission }) => !permission || hasPermission(role, permission));
}
