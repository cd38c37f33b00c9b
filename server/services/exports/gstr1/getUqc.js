const UNITS_BY_UQC = {
  'PCS-PIECES': 'pc pcs piece pieces',
  'NOS-NUMBERS': 'no nos number numbers',
  'BOX-BOX': 'box boxes',
  'CTN-CARTONS': 'ctn ctns carton cartons case cases',
  'PAC-PACKS': 'pac pack packs pkt pkts packet packets',
  'BTL-BOTTLES': 'btl btls bottle bottles',
  'BAG-BAGS': 'bag bags',
  'CAN-CANS': 'can cans',
  'DOZ-DOZENS': 'doz dzn dozen dozens',
  'KGS-KILOGRAMS': 'kg kgs kilogram kilograms',
  'LTR-LITRES': 'l ltr ltrs litre litres liter liters',
  'TUB-TUBES': 'tub tube tubes',
};

const UQC_BY_UNIT = new Map(
  Object.entries(UNITS_BY_UQC).flatMap(([uqc, units]) =>
    units.split(' ').map((unit) => [unit, uqc]),
  ),
);

/** Returns the GST unit quantity code for a product's `unit`. */
export function getUqc(unit) {
  return UQC_BY_UNIT.get(unit.toLowerCase().replaceAll('.', '')) ?? 'OTH-OTHERS';
}
