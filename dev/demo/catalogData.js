/** Invented brands. A product range is `[name, hsnCode, GST percent, MRP in rupees by size]`. */
export const CATEGORIES = [
  {
    name: 'Biscuits',
    brand: 'Mivo',
    unit: 'pcs',
    ranges: [
      ['Glucose Biscuits', '19053100', 5, { '35 g': 5, '70 g': 10, '250 g': 30 }],
      ['Marie Biscuits', '19053100', 5, { '65 g': 10, '150 g': 25, '300 g': 45 }],
      ['Cream Biscuits', '19053100', 5, { '50 g': 10, '120 g': 25, '240 g': 50 }],
      ['Cashew Cookies', '19053100', 5, { '45 g': 10, '100 g': 25, '200 g': 50 }],
      ['Milk Rusk', '19054000', 5, { '70 g': 10, '200 g': 35, '400 g': 65 }],
    ],
  },
  {
    name: 'Tea and coffee',
    brand: 'Nilvi',
    unit: 'pcs',
    ranges: [
      ['Tea Gold', '09023020', 5, { '100 g': 60, '250 g': 145, '500 g': 280 }],
      ['Kadak Dust Tea', '09023020', 5, { '100 g': 40, '250 g': 95, '1 kg': 360 }],
      ['Elaichi Tea', '09023020', 5, { '35 g': 20, '100 g': 65, '250 g': 155 }],
      ['Instant Coffee', '21011120', 5, { '7 g': 10, '25 g': 85, '50 g': 165 }],
    ],
  },
  {
    name: 'Snacks',
    brand: 'Chatko',
    unit: 'pcs',
    ranges: [
      ['Aloo Bhujia', '21069099', 5, { '35 g': 10, '200 g': 55, '400 g': 105 }],
      ['Poha Chivda', '21069099', 5, { '40 g': 10, '200 g': 50, '500 g': 120 }],
      ['Moong Dal', '21069099', 5, { '18 g': 5, '35 g': 10, '200 g': 55 }],
      ['Salted Chips', '20052000', 5, { '12 g': 5, '25 g': 10, '50 g': 20 }],
      ['Peanut Chikki', '17049090', 5, { '25 g': 10, '100 g': 35, '200 g': 65 }],
    ],
  },
  {
    name: 'Staples',
    brand: 'Annvi',
    unit: 'pcs',
    ranges: [
      ['Iodised Salt', '25010010', 0, { '200 g': 6, '500 g': 14, '1 kg': 26 }],
      ['Udad Papad', '19059040', 0, { '100 g': 35, '200 g': 68, '400 g': 130 }],
      ['Chakki Atta', '11010000', 5, { '1 kg': 58, '2 kg': 112, '10 kg': 510 }],
      ['Besan', '11061000', 5, { '200 g': 28, '500 g': 65, '1 kg': 125 }],
      ['Turmeric Powder', '09103030', 5, { '50 g': 18, '100 g': 34, '500 g': 160 }],
      ['Chilli Powder', '09042211', 5, { '50 g': 26, '100 g': 50, '500 g': 240 }],
    ],
  },
  {
    name: 'Oil and ghee',
    brand: 'Gaurvi',
    unit: 'pcs',
    priceIncludesTax: true,
    ranges: [
      ['Cow Ghee', '04059020', 5, { '100 ml': 75, '200 ml': 145, '500 ml': 345 }],
      ['Sunflower Oil', '15121910', 5, { '500 ml': 85, '1 L': 165, '5 L': 810 }],
      ['Groundnut Oil', '15089091', 5, { '500 ml': 100, '1 L': 195, '5 L': 960 }],
    ],
  },
  {
    name: 'Drinks',
    brand: 'Zimzo',
    unit: 'btl',
    priceIncludesTax: true,
    ranges: [
      ['Cola', '22021010', 40, { '250 ml': 20, '750 ml': 40, '2 L': 95 }],
      ['Jeera Soda', '22021010', 40, { '160 ml': 10, '300 ml': 20, '600 ml': 35 }],
      ['Mango Drink', '22029920', 5, { '150 ml': 10, '600 ml': 40, '1.2 L': 72 }],
      ['Drinking Water', '22011010', 5, { '500 ml': 10, '1 L': 20, '2 L': 30 }],
    ],
  },
  {
    name: 'Home care',
    brand: 'Ujlo',
    unit: 'pcs',
    ranges: [
      ['Detergent Bar', '34011930', 18, { '90 g': 10, '200 g': 21, '400 g': 40 }],
      ['Washing Powder', '34025000', 18, { '120 g': 10, '500 g': 42, '1 kg': 80 }],
      ['Dishwash Bar', '34054000', 18, { '60 g': 5, '125 g': 10, '300 g': 28 }],
      ['Dishwash Gel', '34025000', 18, { '115 ml': 20, '250 ml': 55, '500 ml': 105 }],
      ['Floor Cleaner', '38089400', 18, { '200 ml': 42, '500 ml': 95, '1 L': 180 }],
      ['Mosquito Coils', '38089191', 18, { '4s': 16, '10s': 38, '14s': 50 }],
      ['Agarbatti', '33074100', 5, { '20 g': 12, '100 g': 55, '200 g': 100 }],
    ],
  },
  {
    name: 'Personal care',
    brand: 'Tavisa',
    unit: 'pcs',
    ranges: [
      ['Bath Soap', '34011190', 5, { '45 g': 10, '100 g': 39, '150 g': 56 }],
      ['Neem Soap', '34011190', 5, { '40 g': 10, '75 g': 32, '125 g': 52 }],
      ['Herbal Shampoo', '33051090', 5, { '35 ml': 20, '80 ml': 58, '180 ml': 135 }],
      ['Amla Hair Oil', '33059011', 5, { '45 ml': 20, '90 ml': 45, '275 ml': 130 }],
      ['Toothpaste', '33061020', 5, { '18 g': 10, '100 g': 60, '200 g': 112 }],
      ['Cold Cream', '33049930', 18, { '8 ml': 10, '30 ml': 55, '100 ml': 160 }],
    ],
  },
];

/** Each list's prices as basis points of the product's own. */
export const PRICE_LISTS = [
  { name: 'Wholesale', priceBp: 9600 },
  { name: 'Supermarket', priceBp: 9800 },
];

export const SCHEMES = [
  { productName: 'Ujlo Detergent Bar 200 g', minQty: 12, freeQty: 1 },
  { productName: 'Tavisa Toothpaste 100 g', minQty: 10, freeQty: 1 },
  { productName: 'Zimzo Mango Drink 600 ml', minQty: 24, freeQty: 2 },
  { productName: 'Mivo Marie Biscuits 150 g', minQty: 48, discountBp: 400 },
  { productName: 'Gaurvi Sunflower Oil 1 L', minQty: 12, discountBp: 250 },
  { productName: 'Chatko Aloo Bhujia 200 g', minQty: 6, freeQty: 1, hasEnded: true },
];

/** Today's stock of the products that are low or out. No order books these, so all can be delivered. */
export const LOW_STOCK_QTY_BY_NAME = {
  'Nilvi Tea Gold 250 g': 46,
  'Tavisa Bath Soap 100 g': 8,
  'Annvi Iodised Salt 1 kg': 0,
  'Zimzo Cola 750 ml': 19,
  'Gaurvi Cow Ghee 500 ml': 4,
};
