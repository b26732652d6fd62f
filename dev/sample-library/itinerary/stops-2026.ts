/** One stop per line, in the format of `parseStop`. */
export const STOPS_2026 = [
  // Mexico
  '2026-01-09T09:30-06 20.683,-88.5686,30 chichen-itza toucan tropics*5',
  '2026-01-10T10:30-05 20.3246,-87.3913,10 underwater-arch macaw food*3',
  '2026-01-11T11:00-05 20.4417,-86.9958,3 coral sea*4',
  // Hokkaido
  '2026-02-07T12:40+09 43.6236,144.3986,125 swans horse food*3',
  '2026-02-08T10:00+09 43.0735,144.1769,30 polar-bear zoo*14',
  // Fiji, on both sides of the antimeridian
  '2026-03-19T11:00+12 -17.7722,177.3797,4 crab shore*5 food*3',
  '2026-03-20T13:20+12 -16.8352,179.9565,15 coral sea*10',
  '2026-03-21T09:40+12 -16.8261,-179.8772,60 flying-fox tropics*8',
  '2026-03-22T09:30+12 -16.6907,-179.8772,10 underwater-arch sea*8',
  // Hiroshima
  '2026-04-04T12:00+09 34.4106,133.1979,130 apple-blossom kitten park*10',
  '2026-04-05T10:00+09 34.2935,132.3235,30 forest-stream shore*7 food*3',
  // Mount Takao
  '2026-04-19T09:30+09 35.6311,139.2561,460 macaque forest-stream park*10',
  // France
  '2026-05-02T10:10+02 43.9508,4.8075,35 palais-des-papes park*5 food*3',
  '2026-05-03T10:30+02 43.9475,4.535,30 pont-du-gard wildflowers',
  '2026-05-04T09:40+02 43.6778,4.631,20 arles-amphitheater food*2',
  '2026-05-04T14:30+02 43.4891,4.4042,2 spoonbills heron prairie-horses',
  '2026-05-05T11:20+02 43.2063,2.364,145 carcassonne park*4',
  '2026-05-06T12:00+02 44.7994,1.6178,200 rocamadour farm*4',
  // Ishikawa and Toyama
  '2026-06-13T11:00+09 36.5621,136.6627,50 heron park*12 food*3',
  '2026-06-14T11:10+09 36.5772,137.5958,2430 mountain-trail mountain*9',
  // United States
  '2026-07-18T09:30-06 43.8772,-103.456,1610 mount-rushmore mountain*6',
  '2026-07-19T09:10-06 43.6906,-103.3767,1280 bison prairie-horses park*3',
  '2026-07-20T17:00-06 36.1336,-109.4694,1880 canyon-de-chelly sunset-clouds',
  '2026-07-21T10:30-06 36.6831,-110.5361,2180 betatakin horse',
  // Okutama
  '2026-08-02T09:20+09 35.8094,139.0962,340 forest-stream park*11',
  // Hokkaido
  '2026-08-11T12:10+09 43.7683,142.4797,180 giraffe zoo*22',
  '2026-08-12T09:30+09 43.5297,142.4652,330 wildflowers park*12',
  '2026-08-13T08:40+09 43.6617,142.8258,1600 pika mountain*10',
  '2026-08-14T10:20+09 43.2903,143.1761,790 prairie-horses farm*9',
  // Yamagata
  '2026-08-22T18:40+09 38.7622,140.3009,100 taiko-festival food*4',
  '2026-08-23T10:30+09 38.3126,140.4372,300 summit-sunset forest-stream',
  // Chiba
  '2026-09-05T10:15+09 35.2464,139.9377,290 alpaca farm*9 park*6',
  '2026-09-06T10:00+09 35.1161,140.1203,6 dolphin sea*9',
  // Denmark and the United Kingdom, after a flight over Greenland
  '2026-09-17T13:30-01 75.5,-35.5,11300 sunset-clouds-2',
  '2026-09-18T10:40+02 55.1762,10.4896,70 egeskov-castle swans park*5',
  '2026-09-19T11:20+02 55.3553,8.4646,6 fano-windmill sheep shore*3',
  '2026-09-20T19:40+01 51.5055,-0.0754,10 tower-bridge food*4',
  '2026-09-21T09:40+01 51.5049,-0.0783,8 swans park*5',
  '2026-09-22T14:10+01 57.274,-5.5161,8 eilean-donan-castle shore*3',
  '2026-09-23T10:00+01 57.2503,-6.2583,140 sheep forest-stream farm*3',
  // India, after a flight over Myanmar
  '2026-10-08T16:20+06:30 23.4,96.3,11600 sunset-clouds-3',
  '2026-10-09T10:10+05:30 27.1731,78.0421,170 taj-mahal taj-mahal-pool tropics*5',
  '2026-10-10T09:00+05:30 27.1593,77.5232,175 spoonbills kingfisher heron',
  '2026-10-11T09:30+05:30 26.9239,75.8267,440 hawa-mahal macaque food*2',
  '2026-10-12T12:20+05:30 28.5245,77.1855,240 qutub-minar park*2',
  '2026-10-12T15:30+05:30 28.6129,77.2295,215 india-gate food*2',
  '2026-10-13T13:10+05:30 31.62,74.8765,230 golden-temple food*2',
  // Nagano and Gifu
  '2026-10-23T11:30+09 36.6981,137.8347,780 autumn-mountains mountain*9 food*3',
  '2026-10-24T10:00+09 36.2489,137.6378,1500 mountain-trail mountain*8',
  '2026-10-25T10:20+09 36.1408,137.2596,575 calf farm*4 park*6',
  // Mount Takao
  '2026-10-31T09:10+09 35.6311,139.2561,460 macaque mountain*8 park*4',
  // Kanagawa: over 60 photos in one day
  '2026-11-03T09:35+09 35.4944,139.5268,70 red-panda zoo*25 farm*12 park*22 food*5',
  // Yamanashi
  '2026-11-07T10:30+09 35.9342,138.4197,1380 horse farm*7 mountain*6',
  '2026-11-08T09:40+09 35.7497,138.5661,690 autumn-mountains mountain*6 food*3',
  // Egypt
  '2026-11-19T09:20+02 29.9695,31.1246,80 giza-pyramids',
  '2026-11-19T10:05+02 29.9777,31.1332,62 great-pyramid food*4',
  '2026-11-20T09:40+02 29.8086,31.2062,60 red-pyramid',
  '2026-11-20T11:00+02 29.7903,31.2094,60 bent-pyramid food*1',
  '2026-11-21T10:30+02 29.3883,31.1571,55 meidum-pyramid heron',
  '2026-11-22T12:10+02 27.2232,33.8421,3 dolphin sea*2',
  '2026-11-23T09:30+02 26.8489,33.9964,3 coral seabed',
  // Kyoto
  '2026-11-28T10:30+09 35.0297,135.7717,55 kingfisher park*11 food*3',
  '2026-11-29T09:30+09 35.1216,135.7629,300 autumn-mountains forest-stream park*4',
  // France and Germany, after a flight over Turkey
  '2026-12-01T16:20+03 40.7,38.4,11600 sunset-clouds-2',
  '2026-12-01T16:42+03 41.1,34.8,11600 sunset-clouds-3',
  '2026-12-02T10:05+01 48.8545,2.3005,35 eiffel-tower champ-de-mars park*6',
  '2026-12-02T13:10+01 48.8562,2.3035,35 food*3',
  '2026-12-03T07:40+01 48.8534,2.3484,35 notre-dame',
  '2026-12-03T10:20+01 48.8617,2.3329,34 swans carrousel-arch park*3',
  '2026-12-04T10:15+01 47.6171,1.5161,85 chambord',
  '2026-12-04T14:00+01 47.3249,1.0703,60 chenonceau chenonceau-river park*4',
  '2026-12-05T11:30+01 48.6297,-1.5093,8 mont-saint-michel sheep shore*3',
  '2026-12-06T14:20+01 49.2539,4.0345,85 reims-cathedral living-room',
  '2026-12-07T14:10+01 47.5562,10.7494,940 neuschwanstein neuschwanstein-forest',
  '2026-12-07T15:00+01 47.5549,10.7497,960 mountain*4',
  '2026-12-08T16:10+01 52.5163,13.3785,35 brandenburg-gate food*4',
  '2026-12-09T10:30+01 52.5188,13.3998,35 berlin-cathedral',
  '2026-12-09T12:40+01 52.5154,13.3752,35 park*5',
  '2026-12-10T11:20+01 53.6243,11.4187,42 schwerin-palace swans park*3',
  // Ome
  '2026-12-13T09:40+09 35.8006,139.1822,230 forest-stream kingfisher mountain*6',
  '2026-12-13T13:20+09 35.8031,139.1946,220 park*6 food*3',
  // Aichi
  '2026-12-18T11:00+09 35.1849,136.8993,15 nagoya-castle park*7 food*3',
  '2026-12-19T17:30+09 34.8246,137.3922,15 taiko-festival food*4',
  // Okinawa
  '2026-12-27T13:10+09 26.4437,127.7724,5 coral sea*7 shore*3',
  '2026-12-28T09:30+09 26.4437,127.7724,5 underwater-arch sea*8 food*3',
  '2026-12-29T10:10+09 26.6883,127.8792,30 butterfly tropics*8',
  '2026-12-30T07:15+09 26.1687,127.8297,40 summit-sunset shore*7',
];
