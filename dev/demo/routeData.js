import { buildGstin } from './businessProfile.js';

export const SHOPS_PER_ROUTE = 25;

/** Each salesperson alternates between two consecutive routes, and is on the first one today. */
export const ROUTES = [
  { name: 'Station Road', area: 'Nashik Road', lat: 19.9503, lng: 73.8368 },
  { name: 'Jail Road', area: 'Dasak', lat: 19.9721, lng: 73.8412 },
  { name: 'Old Market', area: 'Bhadrakali', lat: 20.0012, lng: 73.7895 },
  { name: 'Peth Road', area: 'Panchavati', lat: 20.0271, lng: 73.7934 },
  { name: 'College Road', area: 'Gangapur', lat: 20.0058, lng: 73.7602 },
  { name: 'Trimurti Chowk', area: 'New Nashik', lat: 19.9789, lng: 73.7547 },
];

// A shop's name is one prefix and one suffix in the same script.
export const SHOP_NAME_PARTS = [
  {
    prefixes: `Sai, Om, Mauli, Samarth, Jai Bhavani, Godavari, Saptashrungi, Patil, Bafna, Noor,
      Gurukrupa, Mahavir, Janata, Shivneri, Renuka, Ekvira, Sahyadri, Kohinoor, Ambika, Wagh,
      Siddhi, Tirupati, Madina, Khalsa, Swami, Yash`,
    suffixes: 'Kirana, General Store, Provisions, Traders, Super Market',
  },
  {
    prefixes: 'जय अम्बे, श्री कृष्णा, माँ दुर्गा, अन्नपूर्णा, शिव शक्ति, गुप्ता',
    suffixes: 'किराना, जनरल स्टोर',
  },
];

/** Shops with these suffixes are registered for GST and have a price list. */
export const PRICE_LIST_NAME_BY_SUFFIX = { Traders: 'Wholesale', 'Super Market': 'Supermarket' };

/**
 * Shops with a fixed part in the demo, by route name and index in the visit order. `fields` goes on
 * the customer record; the rest replaces the shop's random buying behaviour.
 */
export const FIXED_SHOPS = {
  'Station Road': {
    5: { fields: { name: 'Hotel Sagar', gstin: buildGstin('27', 7310) } },
    10: { fields: { name: 'Laxmi General Store' }, saleProbability: 1 },
    11: { fields: { name: 'New Bharat Stores' }, saleProbability: 0.2 },
    12: {
      fields: { name: 'Ganesh Kirana', creditLimitPaise: 4_000_000 },
      saleProbability: 1,
      orderProbability: 1,
      creditProbability: 1,
      collectionProbability: 0.6,
      usualProductNames: [
        'Mivo Glucose Biscuits 70 g',
        'Nilvi Tea Gold 100 g',
        'Ujlo Detergent Bar 200 g',
        'Tavisa Toothpaste 100 g',
        'Chatko Aloo Bhujia 35 g',
        'Annvi Udad Papad 200 g',
      ],
    },
    13: {
      fields: {
        name: 'श्री बालाजी प्रोविजन',
        creditLimitPaise: 1_200_000,
        openingBalancePaise: 1_490_000,
      },
      creditProbability: 0,
      collectionProbability: 0,
    },
    14: { fields: { name: 'Corner Dairy' }, saleProbability: 1, orderProbability: 1 },
    15: { fields: { name: 'City Mart', gstin: buildGstin('27', 6054) } },
    18: {
      fields: { name: 'Railway Canteen', openingBalancePaise: -250_000 },
      creditProbability: 0,
      collectionProbability: 0,
    },
  },
  'Peth Road': {
    23: {
      fields: {
        name: 'Hill View Resort',
        address: 'Lake Road, Saputara, Gujarat',
        gstin: buildGstin('24', 2958),
        lat: 20.5786,
        lng: 73.7489,
      },
    },
    24: {
      fields: {
        name: 'Patel & Sons',
        address: 'Bus Stand, Saputara, Gujarat',
        stateCode: '24',
        lat: 20.5752,
        lng: 73.7521,
      },
    },
  },
};
