const { drawPaintedPanel, drawRepeated } = require('./scene');

/** Draws `leftHalf`, and its reflection on the right. */
function drawSymmetric(leftHalf) {
  return `${leftHalf}<g transform="matrix(-1 0 0 1 800 0)">${leftHalf}</g>`;
}

function drawShell({ roofY, beltY }) {
  const outline = `M204 462 Q184 460 184 430 V${beltY + 70} Q186 ${beltY + 24} 222 ${beltY}
    L262 ${roofY + 22} Q270 ${roofY + 4} 300 ${roofY + 2} Q400 ${roofY - 6} 500 ${roofY + 2}
    Q530 ${roofY + 4} 538 ${roofY + 22} L578 ${beltY} Q614 ${beltY + 24} 616 ${beltY + 70}
    V430 Q616 460 596 462Z`;
  return `<ellipse cx="400" cy="494" rx="290" ry="40" fill="url(#shadow)"/>
    ${drawSymmetric('<rect x="190" y="400" width="68" height="104" rx="16" fill="#16191E"/>')}
    ${drawSymmetric(drawPaintedPanel(`M226 ${beltY + 4} l-52 -6 q-14 -26 10 -28 h22 q12 4 12 22Z`))}
    ${drawPaintedPanel(outline)}
    <path d="M240 ${beltY - 2} L276 ${roofY + 20} Q400 ${roofY + 8} 524 ${roofY + 20} L560 ${beltY - 2}
      Q400 ${beltY - 10} 240 ${beltY - 2}Z" fill="url(#glass)" stroke="#0B0D10" stroke-width="4"/>
    <path d="M360 ${roofY + 17} h60 L360 ${beltY - 8} h-60Z" fill="#FFF" opacity="0.1"/>
    <path d="M204 462 l10 -18 H586 l10 18Z" fill="#14171C"/>`;
}

function drawLicensePlate(y) {
  return `<rect x="362" y="${y}" width="76" height="34" rx="4" fill="#F8FAFC" stroke="#8D97A5"/>
    <path d="M376 ${y + 12} h48 M386 ${y + 23} h28" stroke="#DC2626" stroke-width="5"/>`;
}

function drawFront(style) {
  const { beltY, grilleHeight } = style;
  const grilleY = beltY + 56;
  const drawGrilleBar = (index) => `<path d="M312 ${grilleY + 11 + index * 10} h176"/>`;
  const leftDetails = `
    <path d="M262 ${beltY + 6} Q272 ${beltY + 28} 300 ${grilleY - 8} H400" fill="none"
      stroke="#000" stroke-opacity="0.22" stroke-width="2"/>
    <path d="M196 ${grilleY - 8} L290 ${grilleY + 2} l4 26 L210 ${grilleY + 24} q-14 -6 -14 -32Z" fill="#1E232B"/>
    <path d="M204 ${grilleY} q2 17 12 18 l70 4" fill="none" stroke="#EAF6FF" stroke-width="3"/>
    <path d="M232 ${grilleY + 6} h1 M258 ${grilleY + 9} h1" stroke="#EAF6FF" stroke-width="14"/>
    <path d="M204 400 l54 8 l8 24 h-58Z" fill="#14171C"/>
    <circle cx="232" cy="419" r="7" fill="#EAF6FF"/>`;
  return `${drawShell(style)}${drawSymmetric(leftDetails)}
    <rect x="302" y="${grilleY}" width="196" height="${grilleHeight}" rx="12" fill="#0B0D10"
      stroke="url(#chrome)" stroke-width="4"/>
    <g stroke="#4B5563" stroke-width="3">${drawRepeated(Math.floor(grilleHeight / 10) - 1, drawGrilleBar)}</g>
    <ellipse cx="400" cy="${grilleY + grilleHeight / 2}" rx="18" ry="11" fill="url(#chrome)"/>
    <path d="M284 446 l18 -40 h196 l18 40Z" fill="#14171C"/>
    ${drawLicensePlate(402)}`;
}

function drawRear(style) {
  const lightY = style.beltY + 36;
  const leftDetails = `
    <path d="M250 ${style.beltY + 6} V384 q0 16 18 16 H400" fill="none"
      stroke="#000" stroke-opacity="0.3" stroke-width="2"/>
    <path d="M196 ${lightY} H316 l-14 28 H204 q-16 -4 -8 -28Z" fill="#B3121F" stroke="#5A0B12" stroke-width="2"/>
    <path d="M206 ${lightY + 10} h94" stroke="#FF7A80" stroke-width="4"/>
    <path d="M210 422 h44" stroke="#B3121F" stroke-width="7"/>
    <rect x="236" y="448" width="44" height="16" rx="8" fill="#07080A" stroke="url(#chrome)" stroke-width="3"/>`;
  return `${drawShell(style)}${drawSymmetric(leftDetails)}
    <rect x="318" y="${lightY + 4}" width="164" height="7" rx="3" fill="url(#chrome)"/>
    <ellipse cx="400" cy="${lightY - 14}" rx="15" ry="9" fill="url(#chrome)"/>
    ${drawLicensePlate(lightY + 24)}`;
}

module.exports = { drawFront, drawRear };
