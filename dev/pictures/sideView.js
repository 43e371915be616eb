const { drawPaintedPanel, drawRepeated } = require('./scene');

const GROUND_Y = 460;

function drawSpoke(index) {
  return `<path d="M-3 -6 L-8 -34 M3 -6 L8 -34" transform="rotate(${index * 72 + 14})"/>`;
}

function drawWheel(x, radius) {
  return `<g transform="translate(${x} ${GROUND_Y - radius}) scale(${radius / 52})">
    <circle r="52" fill="#16191E"/>
    <circle r="44" fill="none" stroke="#2A2F37" stroke-width="2"/>
    <circle r="35" fill="#0B0D10" stroke="url(#chrome)" stroke-width="3"/>
    <circle r="23" fill="#434A54"/>
    <g stroke="#D5DAE1" stroke-width="4.5">${drawRepeated(5, drawSpoke)}</g>
    <circle r="10" fill="url(#chrome)"/><circle r="4.5" fill="#2A2F37"/>
  </g>`;
}

function drawWheelArch(x, radius) {
  return `<circle cx="${x}" cy="${GROUND_Y - radius}" r="${radius + 11}" fill="#07080A"
    stroke="#FFF" stroke-opacity="0.12" stroke-width="10"/>`;
}

function drawSide(style) {
  const { outline, windows, wheelXs, wheelRadius } = style;
  const [mirrorX, mirrorY] = windows.slice(1).split(' ').map(Number);
  return `<clipPath id="body"><path d="${outline}"/></clipPath>
    <clipPath id="windows"><path d="${windows}"/></clipPath>
    <ellipse cx="400" cy="${GROUND_Y - 8}" rx="400" ry="32" fill="url(#shadow)"/>
    <path d="${style.roofRail ?? ''}" fill="none" stroke="#2A2F37" stroke-width="5"/>
    ${drawPaintedPanel(outline)}
    <path d="${style.windshield}" fill="url(#glass)"/>
    <path d="${windows}" fill="url(#glass)" stroke="#C9D0D9" stroke-width="3"/>
    <g clip-path="url(#windows)">
      <path d="M372 210 h34 l-70 130 h-34Z M506 210 h50 l-70 130 h-50Z" fill="#FFF" opacity="0.12"/>
      <path d="${style.pillars}" stroke="#0B0D10" stroke-width="13"/>
    </g>
    <g clip-path="url(#body)">
      <path d="${style.seams}" fill="none" stroke="#000" stroke-opacity="0.35" stroke-width="1.5"/>
      <path d="M0 412 H800 V440 H0Z M20 386 H98 l8 16 H20Z" fill="#14171C" opacity="0.85"/>
      <path d="${style.headlight}" fill="#EAF6FF" stroke="#1E232B" stroke-width="2"/>
      <path d="${style.taillight}" fill="#E11D2E" stroke="#5A0B12" stroke-width="2"/>
      ${wheelXs.map((x) => drawWheelArch(x, wheelRadius)).join('')}
    </g>
    <path d="${style.handles}" stroke="#000" stroke-opacity="0.35" stroke-width="7" transform="translate(0 2)"/>
    <path d="${style.handles}" stroke="#DDE2E8" stroke-width="5"/>
    ${drawPaintedPanel(`M${mirrorX + 12} ${mirrorY + 3} q-2 -20 20 -20 q12 0 10 18Z`)}
    ${wheelXs.map((x) => drawWheel(x, wheelRadius)).join('')}`;
}

module.exports = { drawSide };
