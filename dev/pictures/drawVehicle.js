const { getBodyStyle } = require('./bodyStyles');
const { drawFront, drawRear } = require('./endViews');
const { drawDashboard, drawOdometer } = require('./interiorViews');
const { drawGradients, drawLot } = require('./scene');
const { drawSide } = require('./sideView');

const PICTURE_SIZE = { width: 1600, height: 1200 };

const PAINT_BY_COLOR = {
  Black: '#1D222B',
  Blue: '#1D54C9',
  Bronze: '#8A6A4B',
  Gray: '#5C6675',
  Green: '#2E5E4B',
  Navy: '#1B2F5E',
  Orange: '#E2661B',
  Red: '#BE1A24',
  Silver: '#B4BCC6',
  White: '#EEF1F5',
  Yellow: '#EDB714',
};

/** Enlarges `picture` by `scale`, around the point at `centerX` and `centerY`. */
function drawCloseUp(picture, scale, centerX, centerY) {
  return `<g transform="translate(400 300) scale(${scale}) translate(${-centerX} ${-centerY})">${picture}</g>`;
}

// Every view draws on an 800 by 600 canvas.
const VIEWS_BY_ANGLE = {
  driverSide: ({ style }) => drawLot() + drawSide(style),
  front: ({ style }) => drawLot() + drawFront(style),
  passengerSide: ({ style }) =>
    `<g transform="matrix(-1 0 0 1 800 0)">${drawLot()}${drawSide(style)}</g>`,
  rear: ({ style }) => drawLot() + drawRear(style),
  wheel: ({ style }) => drawCloseUp(drawLot() + drawSide(style), 2.6, 180, 390),
  headlight: ({ style }) => drawCloseUp(drawLot() + drawFront(style), 2.6, 310, style.beltY + 60),
  rearQuarter: ({ style }) => drawCloseUp(drawLot() + drawSide(style), 2, 595, 340),
  taillight: ({ style }) => drawCloseUp(drawLot() + drawRear(style), 2.6, 490, style.beltY + 60),
  dashboard: ({ mileage }) => drawDashboard(mileage),
  steeringWheel: ({ mileage }) => drawCloseUp(drawDashboard(mileage), 1.8, 242, 390),
  touchscreen: ({ mileage }) => drawCloseUp(drawDashboard(mileage), 2, 570, 340),
  odometer: ({ mileage }) => drawOdometer(mileage),
  frontQuarter: ({ style }) => drawCloseUp(drawLot() + drawSide(style), 1.3, 310, 330),
};

const ANGLES = Object.keys(VIEWS_BY_ANGLE);

/** Returns an SVG picture. An unknown `body` is drawn as a sedan, and an unknown `color` as blue. */
function drawVehicle({ body, color, mileage, angle = 'driverSide' }) {
  const { width, height } = PICTURE_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 800 600" color="${PAINT_BY_COLOR[color] ?? PAINT_BY_COLOR.Blue}"
    font-family="Helvetica, Arial, sans-serif" stroke-linejoin="round" stroke-linecap="round">
    ${drawGradients()}
    ${VIEWS_BY_ANGLE[angle]({ style: getBodyStyle(body), mileage: mileage ?? 38210 })}
  </svg>`;
}

module.exports = { ANGLES, PICTURE_SIZE, drawVehicle };
