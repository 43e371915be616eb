// The VINs have real model codes and check digits, with invented serial numbers. A `discount`
// with `specialDaysLeft` is a special, and one without is a lower list price.
// prettier-ignore
const COLUMNS = [
  'vin', 'year', 'make', 'model', 'trim', 'body', 'drivetrain', 'extColor', 'condition', 'mileage',
  'listPrice', 'daysInStock', 'status', 'photoCount', 'discount', 'specialDaysLeft',
];

// prettier-ignore
const NORTHGATE_ROWS = [
  ['5FNRL6H78LB107919', 2020, 'Honda', 'Odyssey', 'EX-L', 'Minivan', 'FWD', 'Gray', 'used', 58420, 28900, 96, 'sold', 3],
  ['1N4BL4CV8KC115838', 2019, 'Nissan', 'Altima', 'SR', 'Sedan', 'FWD', 'Black', 'used', 112760, 12400, 95, 'archived', 1],
  ['5UXTY5C03M9123757', 2021, 'BMW', 'X3', 'xDrive30i', 'SUV', 'AWD', 'Black', 'used', 41877, 30980, 93, 'published', 5, 1080],
  ['1C4RJFBG4KC131676', 2019, 'Jeep', 'Grand Cherokee', 'Limited', 'SUV', '4WD', 'Silver', 'used', 72315, 21750, 76, 'published', 4, 850],
  ['1FA6P8CF2L5139595', 2020, 'Ford', 'Mustang', 'GT Premium', 'Coupe', 'RWD', 'Yellow', 'used', 24630, 36500, 68, 'published', 9, 1500, 3],
  ['1GCUYDED9MZ147514', 2021, 'Chevrolet', 'Silverado 1500', 'LT', 'Crew cab pickup', '4WD', 'Red', 'used', 49105, 34900, 63, 'published', 5],
  ['4T1G11AK7NU155433', 2022, 'Toyota', 'Camry', 'SE', 'Sedan', 'FWD', 'Navy', 'certified', 31240, 25400, 55, 'sold', 3],
  ['3VW6T7AU8MM120866', 2021, 'Volkswagen', 'Golf GTI', 'SE', 'Hatchback', 'FWD', 'White', 'used', 33458, 24850, 47, 'published', 4, 900, 5],
  ['WBA5R1C01LF171271', 2020, 'BMW', '330i', 'Sport Line', 'Sedan', 'RWD', 'White', 'used', 36902, 27300, 44, 'published', 4],
  ['3TMCZ5AN6MM179190', 2021, 'Toyota', 'Tacoma', 'TRD Off-Road', 'Crew cab pickup', '4WD', 'Bronze', 'used', 44518, 35800, 39, 'published', 5],
  ['JM3KFBCM0N0187109', 2022, 'Mazda', 'CX-5', 'Preferred', 'SUV', 'AWD', 'Red', 'certified', 26744, 25990, 35, 'published', 4],
  ['5TDYRKEC1NS112947', 2022, 'Toyota', 'Sienna', 'XLE', 'Minivan', 'FWD', 'Silver', 'used', 47390, 39400, 28, 'published', 4],
  ['1FMSK8DH8NG128785', 2022, 'Ford', 'Explorer', 'XLT', 'SUV', '4WD', 'Navy', 'used', 40266, 29700, 18, 'published', 4],
  ['7FARS4H76TE136704', 2026, 'Honda', 'CR-V', 'EX-L', 'SUV', 'AWD', 'Gray', 'new', 8, 37450, 16, 'published', 4],
  ['1C6SRFFT9NN152542', 2022, 'Ram', '1500', 'Big Horn', 'Crew cab pickup', '4WD', 'Black', 'used', 37952, 36200, 15, 'sold', 3],
  ['5YJ3E1EA6PF144623', 2023, 'Tesla', 'Model 3', 'Standard', 'Sedan', 'RWD', 'Blue', 'used', 21083, 26900, 12, 'published', 5],
  ['JTND4MBE8P3160461', 2023, 'Toyota', 'Corolla', 'SE', 'Hatchback', 'FWD', 'Orange', 'certified', 18476, 22950, 9, 'published', 4],
  ['KMHLM4AG5PU176299', 2023, 'Hyundai', 'Elantra', 'SEL', 'Sedan', 'FWD', 'Silver', 'used', 27631, 19800, 8, 'draft', 4],
  ['1HGCY1F32TA102137', 2026, 'Honda', 'Accord', 'SE', 'Sedan', 'FWD', 'Black', 'new', 5, 31900, 7, 'draft', 0],
  ['3GNAXUEV5NL184218', 2022, 'Chevrolet', 'Equinox', 'LT', 'SUV', 'AWD', 'Orange', 'used', 45019, null, 6, 'draft', 3],
  ['5XYP5DHC0NG163352', 2022, 'Kia', 'Telluride', 'SX', 'SUV', 'AWD', 'Green', 'certified', 29115, 38250, 5, 'published', 9],
  ['4S4BSANC6J3110056', 2018, 'Subaru', 'Outback', 'Limited', 'SUV', 'AWD', 'Green', 'used', 84302, null, 4, 'draft', 0],
  ['2HGFE2F53TH105028', 2026, 'Honda', 'Civic', 'Sport', 'Sedan', 'FWD', 'Red', 'new', 12, 27845, 3, 'published', 12, 1000, 20],
  ['2T3W1RFV5MC168380', 2021, 'Toyota', 'RAV4', 'XLE', 'SUV', 'FWD', 'White', 'used', 38210, 27450, 2, 'published', 12],
  ['1FTEW1E59KF117975', 2019, 'Ford', 'F-150', 'Lariat', 'Crew cab pickup', '4WD', 'Blue', 'used', 61980, 33900, 1, 'draft', 6],
];

// prettier-ignore
const RIVERSIDE_ROWS = [
  ['2C4RC1BG7MR125894', 2021, 'Chrysler', 'Pacifica', 'Touring L', 'Minivan', 'FWD', 'Navy', 'used', 63807, 22400, 88, 'published', 3, 1000, 6],
  ['1G1FB1RSXK0133813', 2019, 'Chevrolet', 'Camaro', 'LT', 'Coupe', 'RWD', 'Orange', 'used', 48112, 22900, 71, 'published', 4],
  ['5N1AT3BB4MC141732', 2021, 'Nissan', 'Rogue', 'SV', 'SUV', 'AWD', 'Gray', 'used', 52946, 20650, 58, 'sold', 2],
  ['1FTER4FH3ML149651', 2021, 'Ford', 'Ranger', 'XLT', 'Crew cab pickup', '4WD', 'White', 'used', 39570, 29800, 49, 'published', 3],
  ['2T2HZMDA0LC157570', 2020, 'Lexus', 'RX', '350', 'SUV', 'AWD', 'Bronze', 'used', 43228, 35600, 41, 'published', 4],
  ['1HGCV1F34MA165489', 2021, 'Honda', 'Accord', 'Sport', 'Sedan', 'FWD', 'Gray', 'certified', 34761, 25200, 33, 'published', 3],
  ['5NMJFCAE5PH173408', 2023, 'Hyundai', 'Tucson', 'SEL', 'SUV', 'AWD', 'Blue', 'certified', 19854, 24900, 27, 'published', 3],
  ['2C3CDZBT7NH181327', 2022, 'Dodge', 'Challenger', 'R/T', 'Coupe', 'RWD', 'Green', 'used', 22407, 32750, 21, 'published', 4],
  ['JM1BPALL7N1189246', 2022, 'Mazda', 'Mazda3', 'Preferred', 'Hatchback', 'FWD', 'Red', 'used', 28193, 21900, 16, 'published', 3],
  ['3GTU9DED3LG107165', 2020, 'GMC', 'Sierra 1500', 'SLT', 'Crew cab pickup', '4WD', 'Silver', 'used', 57634, 37900, 11, 'published', 3],
  ['3VWC57BU3MM115084', 2021, 'Volkswagen', 'Jetta', 'SE', 'Sedan', 'FWD', 'White', 'used', 41385, 17950, 7, 'draft', 3],
  ['JF2SKAJC2MH123003', 2021, 'Subaru', 'Forester', 'Premium', 'SUV', 'AWD', 'Green', 'used', 46720, 23300, 5, 'draft', 3],
  ['3KPF24AD5PE130922', 2023, 'Kia', 'Forte', 'LXS', 'Sedan', 'FWD', 'Navy', 'used', 23508, null, 3, 'draft', 2],
  ['1FMCU9G62LU138841', 2020, 'Ford', 'Escape', 'SE', 'SUV', 'AWD', 'Red', 'used', 66141, 16400, 0, 'draft', 0],
];

function parseRow(row) {
  return Object.fromEntries(row.map((value, index) => [COLUMNS[index], value]));
}

module.exports = {
  NORTHGATE_VEHICLES: NORTHGATE_ROWS.map(parseRow),
  RIVERSIDE_VEHICLES: RIVERSIDE_ROWS.map(parseRow),
};
