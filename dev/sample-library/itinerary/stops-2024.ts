/** One stop per line, in the format of `parseStop`. */
export const STOPS_2024 = [
  // Nagano
  '2024-01-13T11:10+09 36.7327,138.4621,850 macaque mountain*9',
  '2024-01-14T09:30+09 36.6614,138.1877,400 summit-sunset park*6 food*3',
  // India, after a flight over Thailand
  '2024-02-08T15:40+07 17.4,101.9,11300 sunset-clouds-2',
  '2024-02-09T18:30+05:30 18.922,72.8347,8 gateway-of-india food*3',
  '2024-02-10T14:00+05:30 20.5519,75.7033,430 ajanta-caves macaque tropics*3',
  '2024-02-11T15:20+05:30 17.3616,78.4747,510 charminar food*3',
  '2024-02-12T14:10+05:30 12.3052,76.6552,750 mysore-palace tropics*6',
  // Ibaraki
  '2024-03-03T10:20+09 36.3739,140.4527,30 apple-blossom swans park*12',
  // Kyoto, Nara and Osaka, across a month end
  '2024-03-30T10:40+09 35.0114,135.6766,150 macaque forest-stream park*12',
  '2024-03-31T09:15+09 35.0484,135.7629,70 apple-blossom park*12 food*3',
  '2024-04-01T09:40+09 35.0297,135.7717,55 heron park*9',
  '2024-04-02T10:00+09 34.6851,135.843,100 wildflowers park*11',
  '2024-04-03T10:30+09 34.6545,135.429,5 dolphin penguin sea*9',
  // Mount Takao
  '2024-04-14T09:20+09 35.6311,139.2561,460 forest-stream mountain*7 park*5',
  // Italy and Greece, after a flight over Kazakhstan
  '2024-04-27T17:50+05 44.2,66.1,10900 sunset-clouds-3',
  '2024-04-28T09:30+02 41.8902,12.4922,25 colosseum food*4 park*4',
  '2024-04-29T11:00+02 40.8206,14.0791,2 seabed underwater-arch food*3',
  '2024-04-30T14:20+02 43.723,10.3966,4 tower-of-pisa park*4',
  '2024-05-01T10:15+02 43.5829,11.3168,240 wildflowers farm*4 food*3',
  '2024-05-03T09:10+03 37.9715,23.7267,155 parthenon food*3',
  '2024-05-04T11:30+03 37.7466,23.4275,5 kitten sea*3',
  // Chiba. June has no trips.
  '2024-05-19T10:30+09 35.2464,139.9377,290 sheep farm*9 park*7',
  // Hokkaido
  '2024-07-12T12:30+09 43.7683,142.4797,180 polar-bear zoo*24',
  '2024-07-13T09:40+09 43.4182,142.4275,200 wildflowers park*10 farm*5',
  '2024-07-14T08:50+09 43.6617,142.8258,1600 mountain-trail pika mountain*8',
  '2024-07-15T11:00+09 42.9988,141.3945,140 sheep farm*4 food*4',
  // Aomori and Akita
  '2024-08-03T19:10+09 40.8244,140.74,4 taiko-festival food*3',
  '2024-08-04T09:30+09 40.5295,140.9717,300 forest-stream mountain*7 park*5',
  '2024-08-05T18:50+09 39.7186,140.1132,7 taiko-festival food*4',
  // United States, after a flight over Canada
  '2024-09-13T07:05-06 55.6,-113.2,11600 sunset-clouds-2',
  '2024-09-14T10:00-04 40.6887,-74.0441,4 statue-of-liberty shore*5',
  '2024-09-15T11:15-04 40.7484,-73.9857,18 empire-state-building park*4',
  '2024-09-16T14:30-04 38.8899,-77.0091,26 us-capitol park*3',
  '2024-09-17T19:10-04 38.8893,-77.0502,9 lincoln-memorial food*2',
  '2024-09-18T19:50-04 39.0955,-84.5102,150 roebling-bridge food*3',
  // Tochigi
  '2024-10-19T10:10+09 36.7381,139.4994,1270 autumn-mountains mountain*10',
  '2024-10-20T08:40+09 36.7753,139.4497,1400 forest-stream park*9 food*3',
  // Okutama
  '2024-11-10T09:10+09 35.8094,139.0962,340 autumn-mountains mountain*9 park*4',
  // Saitama
  '2024-11-23T10:30+09 36.0951,139.1153,135 kingfisher mountain*6 park*7',
  // Australia, across New Year, after a flight over Papua New Guinea
  '2024-12-28T17:20+10 -6.4,145.9,11900 sunset-clouds-3',
  '2024-12-29T10:20+10 -27.5333,152.9688,20 kangaroos koala tropics*5',
  '2024-12-30T10:00+10 -27.4283,153.5386,15 dolphin sea*7',
  '2024-12-31T21:00+11 -33.8568,151.2153,6 sydney-opera-night food*4',
  '2025-01-01T11:00+11 -33.8568,151.2153,6 sydney-opera flying-fox park*8',
  '2025-01-02T10:45+11 -33.732,150.312,950 forest-stream summit-sunset park*4',
];
