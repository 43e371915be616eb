/** Closes every stack screen and shows Inventory with `params`. Call it from a stack screen. */
export function returnToInventory(navigation, params) {
  navigation.popTo('Main', { screen: 'Tabs', params: { screen: 'Inventory', params } });
}
