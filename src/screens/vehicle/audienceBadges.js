/** The badges that say who can see a card's fields. */
export const AUDIENCE_BADGES = {
  public: { label: 'On your website', icon: 'web', tone: 'info' },
  staff: { label: 'Staff only', icon: 'lock-outline' },
  managers: { label: 'Managers only', icon: 'lock-outline' },
};
