/** The texts of each status transition. One with a `prompt` is confirmed first. */
export const STATUS_ACTIONS = {
  publish: { label: 'Publish', successMessage: 'Published to your website' },
  unpublish: {
    label: 'Unpublish',
    successMessage: 'Removed from your website',
    prompt: {
      title: 'Unpublish this vehicle?',
      message: 'It comes off your website and goes back to Draft.',
    },
  },
  sell: {
    label: 'Mark sold',
    icon: 'handshake-outline',
    successMessage: 'Marked sold',
    prompt: {
      title: 'Mark this vehicle sold?',
      message: 'It comes off your website and moves to Sold.',
    },
  },
  archive: {
    label: 'Archive',
    icon: 'archive-outline',
    successMessage: 'Moved to Archived',
    prompt: {
      title: 'Archive this vehicle?',
      message: "It won't show in your stock or on your website. You can restore it from Archived.",
    },
  },
  restore: {
    label: 'Restore',
    successMessage: 'Restored as a draft',
    prompt: {
      title: 'Restore this vehicle?',
      message: "It returns to your stock as a draft, with today's stock date.",
    },
  },
};
