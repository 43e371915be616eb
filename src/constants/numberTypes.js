import { formatMoney, parseMoney } from '../utils/money';
import {
  formatInteger,
  formatPercentage,
  parseMileage,
  parsePercentage,
  parseYear,
} from '../utils/numbers';

/** How each type of number input is parsed and formatted, and which keypad it opens. */
export const NUMBER_TYPES = {
  money: { parseText: parseMoney, formatValue: formatMoney, keypad: 'decimal' },
  percentage: { parseText: parsePercentage, formatValue: formatPercentage, keypad: 'decimal' },
  mileage: { parseText: parseMileage, formatValue: formatInteger, keypad: 'integer' },
  year: { parseText: parseYear, formatValue: String, keypad: 'integer' },
};
