export const MAX_PHOTO_COUNT = 60;

export const PHOTO_ASPECT_RATIO = 4 / 3;

export const PHOTO_LIMIT_MESSAGE = `A vehicle holds ${MAX_PHOTO_COUNT} photos. Delete one to add another.`;

/** The suggested photos, in the order of one walk around the vehicle and then inside it. */
export const SHOT_LIST = [
  { label: 'Front three-quarter', hint: "Phone sideways, from the driver's corner" },
  { label: "Driver's side", hint: 'Both wheels in the frame' },
  { label: 'Rear', hint: 'Straight on, at taillight height' },
  { label: 'Rear three-quarter', hint: "From the passenger's corner" },
  { label: "Passenger's side", hint: 'Both wheels in the frame' },
  { label: 'Wheel and tire', hint: 'Close enough to show the tread' },
  { label: 'Front', hint: 'Straight on, at grille height' },
  { label: 'Engine', hint: 'Hood fully open' },
  { label: 'Front seats', hint: "Through the open driver's door" },
  { label: 'Odometer', hint: 'Ignition on, mileage readable' },
  { label: 'Dashboard', hint: 'From the middle of the back seat' },
  { label: 'Rear seats', hint: 'Through the open rear door' },
  { label: 'Trunk or bed', hint: 'Open and empty' },
];
