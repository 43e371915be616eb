const { drawLot, drawRepeated } = require('./scene');

function drawGauge(x, unit, step, needleDegrees) {
  function drawTick(index) {
    const degrees = index * 30 - 120;
    return `<g transform="rotate(${degrees})">
      <path d="M0 -112 v12" stroke="#F8FAFC" stroke-width="3"/>
      <text transform="translate(0 -80) rotate(${-degrees})" y="6">${index * step}</text>
    </g>`;
  }
  return `<g transform="translate(${x} 300)" font-size="17">
    <circle r="124" fill="#07080A" stroke="url(#chrome)" stroke-width="6"/>
    ${drawRepeated(9, drawTick)}
    <text y="84" font-size="14" fill="#9CA3AF">${unit}</text>
    <path d="M0 14 V-96" stroke="#EF4444" stroke-width="5" transform="rotate(${needleDegrees})"/>
    <circle r="16" fill="#2A2F37"/>
  </g>`;
}

function drawInstrumentCluster(mileage) {
  return `<g fill="#F8FAFC" text-anchor="middle">
    <rect x="20" y="140" width="760" height="320" rx="160" fill="#0F1217" stroke="#3A414D" stroke-width="8"/>
    ${drawGauge(176, 'x1000 RPM', 1, -98)}${drawGauge(624, 'MPH', 20, -120)}
    <rect x="316" y="224" width="168" height="152" rx="12" fill="#10263F"/>
    <text x="400" y="266" font-size="16" fill="#93C5FD">ODOMETER</text>
    <text x="400" y="314" font-size="34" font-weight="bold">${mileage.toLocaleString('en-US')}</text>
    <text x="400" y="348" font-size="16" fill="#93C5FD">miles</text>
  </g>`;
}

function drawOdometer(mileage) {
  return `<rect width="800" height="600" fill="url(#cabin)"/>${drawInstrumentCluster(mileage)}`;
}

function drawVent(x) {
  return `<rect x="${x}" y="352" width="84" height="38" rx="8" fill="#07080A" stroke="#8D97A5" stroke-width="2"/>
    <path d="M${x + 8} 364 h68 m0 14 h-68" stroke="#3A414D" stroke-width="3"/>`;
}

function drawKnob(index) {
  return `<circle cx="${486 + index * 64}" cy="456" r="19" fill="#14171C" stroke="url(#chrome)" stroke-width="4"/>`;
}

function drawDashboard(mileage) {
  return `<g transform="translate(0 -130)">${drawLot()}</g>
    <path d="M60 260 Q400 196 740 260Z" fill="currentColor"/>
    <path d="M0 0 H800 V270 H770 L716 26 Q400 6 84 26 L30 270 H0Z" fill="#2A2F37"/>
    <path d="M0 262 Q400 214 800 262 V600 H0Z" fill="url(#cabin)"/>
    <path d="M0 412 H800" stroke="#8D97A5" stroke-width="5"/>
    <g transform="translate(98 208) scale(0.36)">${drawInstrumentCluster(mileage)}</g>
    <rect x="446" y="208" width="208" height="124" rx="10" fill="#16324F" stroke="#07080A" stroke-width="10"/>
    <path d="M456 250 H644 M456 296 H644 M510 218 V322 M596 218 V322" stroke="#2C5378" stroke-width="5"/>
    <path d="M510 316 V250 H596 V226" fill="none" stroke="#60A5FA" stroke-width="6"/>
    ${[8, 458, 558, 708].map(drawVent).join('')}${drawRepeated(3, drawKnob)}
    <g fill="none" stroke="#07080A">
      <circle cx="242" cy="396" r="140" stroke-width="30"/>
      <circle cx="242" cy="396" r="146" stroke="#3A414D" stroke-width="5"/>
      <path d="M116 408 H368 M242 420 V522" stroke-width="42"/>
    </g>
    <rect x="184" y="368" width="116" height="96" rx="40" fill="#2A2F37"/>
    <ellipse cx="242" cy="412" rx="20" ry="13" fill="url(#chrome)"/>`;
}

module.exports = { drawDashboard, drawOdometer };
