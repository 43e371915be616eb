function drawRepeated(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** `stops` is a list of `[offset, color, opacity]`, from top to bottom. */
function drawGradient(id, stops) {
  const elements = stops.map(
    ([offset, color, opacity = 1]) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${elements.join('')}</linearGradient>`;
}

// prettier-ignore
const STOPS_BY_GRADIENT = {
  sky: [[0, '#7FB2E5'], [1, '#EAF3FA']],
  asphalt: [[0, '#A3A9B1'], [1, '#636A74']],
  glass: [[0, '#0F1826'], [1, '#46607D']],
  chrome: [[0, '#FAFBFC'], [1, '#8D97A5']],
  cabin: [[0, '#3A414D'], [0.25, '#1E232B'], [1, '#0D1015']],
  // Lies over the paint, and so shades any color.
  gloss: [[0, '#FFF', 0.34], [0.42, '#FFF', 0.2], [0.54, '#FFF', 0], [0.56, '#000', 0.08], [0.8, '#000', 0.14], [1, '#000', 0.42]],
};

function drawGradients() {
  const gradients = Object.entries(STOPS_BY_GRADIENT).map(([id, stops]) => drawGradient(id, stops));
  return `<defs>${gradients.join('')}
    <radialGradient id="shadow">
      <stop offset="0.6" stop-opacity="0.65"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
  </defs>`;
}

function drawTree(index) {
  const radius = 30 + ((index * 7) % 17);
  const fill = index % 2 ? '#9DBBA4' : '#8BAE97';
  return `<circle cx="${index * 44}" cy="${335 - radius}" r="${radius}" fill="${fill}"/>`;
}

function drawShowroomWindow(index) {
  return `<rect x="${446 + index * 60}" y="200" width="55" height="140" fill="#B9D0E3"/>`;
}

function drawParkingLine(index) {
  return `<path d="M${-20 + index * 168} 400 L${-420 + index * 328} 600"/>`;
}

function drawLot() {
  return `<rect width="800" height="350" fill="url(#sky)"/>
    <g stroke="#FFF" stroke-width="26" opacity="0.55">
      <path d="M70 104 h130 M112 86 h54 M520 66 h150 M560 48 h60"/>
    </g>
    ${drawRepeated(11, drawTree)}
    <rect y="318" width="440" height="30" fill="#7FA38B"/>
    <rect x="430" y="160" width="370" height="186" fill="#E6EAEF"/>
    <rect x="416" y="146" width="384" height="34" fill="#F8FAFC"/>
    <rect x="416" y="176" width="384" height="6" fill="#D96A6A"/>
    ${drawRepeated(6, drawShowroomWindow)}
    <rect y="340" width="800" height="260" fill="url(#asphalt)"/>
    <rect y="340" width="800" height="7" fill="#D3D8DE"/>
    <g stroke="#FFF" stroke-width="4" opacity="0.35">${drawRepeated(6, drawParkingLine)}</g>`;
}

/** Fills `path` with the vehicle's color, which is the SVG's `color`. */
function drawPaintedPanel(path) {
  return `<path d="${path}" fill="currentColor" stroke="#000" stroke-opacity="0.25"/>
    <path d="${path}" fill="url(#gloss)"/>`;
}

module.exports = { drawGradients, drawLot, drawPaintedPanel, drawRepeated };
