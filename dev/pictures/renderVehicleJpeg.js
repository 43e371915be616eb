const sharp = require('sharp');

const { drawVehicle } = require('./drawVehicle');

/** Resolves to a JPEG buffer of the picture that `drawVehicle(options)` returns. */
function renderVehicleJpeg(options = {}) {
  return sharp(Buffer.from(drawVehicle(options)))
    .jpeg({ quality: 85 })
    .toBuffer();
}

module.exports = { renderVehicleJpeg };
