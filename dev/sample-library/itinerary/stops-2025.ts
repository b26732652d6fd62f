/** One stop per line, in the format of `parseStop`. */
export const STOPS_2025 = [
  // Gunma
  '2025-01-25T11:30+09 36.6229,138.5967,1160 mountain-trail mountain*7 food*3',
  '2025-01-26T09:20+09 36.4969,138.9167,760 summit-sunset farm*7',
  // Taiwan
  '2025-02-21T14:00+08 24.9983,121.581,50 giant-panda zoo*18',
  '2025-02-22T10:00+08 25.1559,121.5476,450 butterfly tropics*7 food*4',
  '2025-02-23T10:30+08 25.1697,121.4392,6 spoonbills shore*6',
  // Shizuoka
  '2025-03-15T10:40+09 34.9066,139.1009,310 meerkats zoo*16',
  '2025-03-16T09:30+09 34.7494,138.9953,8 apple-blossom shore*7 food*3',
  // Ome
  '2025-04-06T09:50+09 35.7879,139.2222,220 apple-blossom park*13',
  // Peru and Brazil, after a flight over Mexico
  '2025-04-26T18:20-06 19.3,-102.4,11000 sunset-clouds-2',
  '2025-04-27T11:00-05 -12.1267,-77.0365,70 crab shore*3 food*2',
  '2025-04-28T13:30-05 -13.5167,-71.9788,3400 alpaca food*3',
  '2025-04-29T10:10-05 -13.2572,-72.2655,2850 mountain-trail farm*3',
  '2025-04-30T08:20-05 -13.1651,-72.5447,2450 machu-picchu alpaca mountain*7',
  '2025-05-02T09:40-03 -22.9519,-43.2105,700 corcovado christ-the-redeemer',
  '2025-05-03T10:30-03 -22.9675,-43.2239,15 toucan macaw tropics*5',
  // Kanagawa
  '2025-05-24T10:30+09 35.3097,139.4797,5 dolphin sea*10 shore*5',
  // China
  '2025-06-13T09:40+08 40.6769,117.2442,480 great-wall forest-stream park*4',
  '2025-06-14T10:00+08 40.4319,116.5704,620 mutianyu park*4',
  '2025-06-15T09:30+08 39.9387,116.3341,50 giant-panda red-panda zoo*3',
  // Hawaii
  '2025-07-18T13:00-10 21.269,-157.6938,3 coral sea*10 shore*4',
  '2025-07-19T09:30-10 21.3331,-157.8006,170 forest-stream butterfly food*4',
  '2025-07-20T10:15-10 20.6526,-156.4414,3 dolphin sea*9',
  '2025-07-21T05:50-10 20.7097,-156.2533,3050 summit-sunset sunset-clouds-2 sunset-clouds-4',
  // Mount Fuji
  '2025-08-09T11:00+09 35.3945,138.7328,2300 mountain-trail park*4',
  '2025-08-10T04:55+09 35.3719,138.7403,3250 summit-sunset sunset-clouds-2 sunset-clouds-4',
  // Iwate and Miyagi
  '2025-08-22T11:30+09 39.7521,141.0175,250 prairie-horses farm*9 park*5',
  '2025-08-23T18:40+09 39.7036,141.1527,130 taiko-festival food*4',
  '2025-08-24T11:20+09 38.3697,141.0632,4 heron shore*8',
  // Okayama, Kagawa, Tokushima, Kochi and Ehime, all on September 13
  '2025-09-13T07:30+09 34.6675,133.9358,6 heron park*5',
  '2025-09-13T10:10+09 34.3297,134.0442,10 bridge-cables park*4',
  '2025-09-13T13:00+09 33.8751,133.8353,380 forest-stream mountain*3',
  '2025-09-13T15:40+09 33.5608,133.5314,30 citrus food*2',
  '2025-09-13T19:00+09 33.852,132.7864,45 taiko-festival',
  '2025-09-14T09:30+09 34.1116,132.9775,50 bridge-cables shore*7 citrus',
  '2025-09-15T09:50+09 33.8456,132.7656,130 butterfly park*8',
  // Jordan
  '2025-10-11T10:20+03 30.3378,35.431,1040 petra-monastery ibex food*4',
  '2025-10-12T11:00+03 29.4297,34.9743,3 coral sea*3',
  '2025-10-13T14:30+03 31.7186,35.5878,-420 ibex summit-sunset',
  // Mount Takao
  '2025-11-16T09:00+09 35.6311,139.2561,460 autumn-mountains macaque mountain*8',
  // Fukuoka, Kumamoto and Oita
  '2025-12-12T13:00+09 33.5861,130.3764,4 swans park*7 food*4',
  '2025-12-13T10:30+09 32.8853,131.0522,1130 horse farm*6 mountain*7',
  '2025-12-14T10:00+09 33.2584,131.5329,40 macaque sea*9',
];
